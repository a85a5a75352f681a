import { NOTICE_KINDS } from '@hourwell/domain/notifications';
import { useTexts } from '../../i18n/useTexts';
import { useServices } from '../../providers/AppContext';
import { Banner, RowGroup, Section, SwitchRow } from '../../ui';
import { noticeLooks } from './noticeLooks';
import { notificationTexts } from './notificationTexts';
import { useMutedKinds } from './useMutedKinds';
import { usePermission } from './usePermission';

/** The notifications section of Settings. */
export function NotificationSettings() {
  const t = useTexts(notificationTexts);
  const { notifier } = useServices();
  const [muted, setMuted] = useMutedKinds();
  const allowed = usePermission();

  return (
    <Section title={t('title')} note={t('settingsNote')}>
      {!allowed && (
        <Banner
          tone="warning"
          icon="bell-off"
          message={t('blocked')}
          action={{ label: t('openSettings'), onPress: notifier.openSettings }}
        />
      )}
      <RowGroup>
        {NOTICE_KINDS.map((kind) => (
          <SwitchRow
            key={kind}
            icon={noticeLooks[kind].icon}
            label={t(`kinds.${kind}`)}
            hint={t(`hints.${kind}`)}
            value={!muted.includes(kind)}
            onChange={(on) => setMuted(on ? muted.filter((other) => other !== kind) : [...muted, kind])}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
