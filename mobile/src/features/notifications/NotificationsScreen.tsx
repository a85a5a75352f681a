import { listNotices, markAllNoticesRead } from '@hourwell/api/notifications';
import { addDays, type CalendarDate, dateAt } from '@hourwell/domain/calendar';
import type { Notice } from '@hourwell/domain/notifications';
import { ReadList } from '../../components/ReadList';
import { usePagedRead } from '../../data/usePagedRead';
import { useWrite } from '../../data/useWrite';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import type { ScreenProps } from '../../navigation/defineScreen';
import { useProfile, useToday } from '../../providers/SessionContext';
import { Button, EmptyState } from '../../ui';
import { NoticeRow } from './NoticeRow';
import { notificationTexts } from './notificationTexts';
import { useOpenMessage } from './useOpenMessage';
import { useUnreadCount } from './useUnreadCount';

export function NotificationsScreen({ navigation }: ScreenProps<'Notifications'>) {
  const t = useTexts(notificationTexts);
  const format = useFormat();
  const today = useToday();
  const { zone } = useProfile().organisation;
  const inbox = usePagedRead(listNotices, {});
  const markAllRead = useWrite(markAllNoticesRead);
  const open = useOpenMessage();

  const notices: Notice[] = inbox.data?.items ?? [];
  const [newest] = notices;
  const hasUnread = useUnreadCount() > 0 || notices.some(({ read }) => !read);

  function titleOf(date: CalendarDate) {
    if (date === today) return t('today');
    return date === addDays(today, -1) ? t('yesterday') : format.longDay(date);
  }
  const dates = notices.map(({ at }) => dateAt(at, zone));
  const days = [...new Set(dates)].map((date) => ({
    key: date,
    title: titleOf(date),
    items: notices.filter((_, index) => dates[index] === date),
  }));

  return (
    <ReadList
      grouped
      query={inbox}
      sections={days}
      keyOf={({ id }) => id}
      renderItem={(notice) => <NoticeRow notice={notice} onPress={() => open(notice)} />}
      empty={
        <EmptyState
          icon="bell"
          title={t('empty.title')}
          message={t('empty.message')}
          action={{ label: t('empty.action'), onPress: () => navigation.navigate('Tasks') }}
        />
      }
      footer={
        newest &&
        hasUnread && (
          <Button
            variant="tinted"
            icon="check-check"
            label={t('markAllRead')}
            loading={markAllRead.isPending}
            onPress={() => markAllRead.mutate({ until: newest.at })}
          />
        )
      }
    />
  );
}
