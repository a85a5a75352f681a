import type { Notice } from '@hourwell/domain/notifications';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { ListRow, Stack, StatusPill, Text } from '../../ui';
import { lookOf } from './noticeLooks';
import { notificationTexts } from './notificationTexts';
import { useWording } from './useWording';

export function NoticeRow({ notice, onPress }: { notice: Notice; onPress(): void }) {
  const t = useTexts(notificationTexts);
  const format = useFormat();
  const { title, lines } = useWording()(notice);
  return (
    <ListRow
      {...lookOf(notice)}
      title={title}
      subtitle={lines.join('\n')}
      chevron={false}
      onPress={onPress}
      trailing={
        <Stack gap="xs" align="flex-end">
          <Text variant="small" color="muted" tabular>
            {format.time(notice.at)}
          </Text>
          {!notice.read && <StatusPill tone="accent" label={t('new')} />}
        </Stack>
      }
    />
  );
}
