import { dateAt, instant, monthAround } from '@hourwell/domain/calendar';
import { decisionMessage } from '@hourwell/domain/notifications';
import { PanelSection, PanelToggle } from '../../browser/panel/controls';
import { fakePush, notifier, useTray } from './pretendPhone';

function emitTestPush() {
  const dates = monthAround(dateAt(instant(Date.now()), 'UTC'));
  fakePush.emit(
    decisionMessage(
      { kind: 'approve_time', refId: 'test', isChange: false, revision: crypto.randomUUID(), dates },
      'approved',
    ),
  );
}

export function NotificationPanel() {
  const { allowed, shown, scheduled } = useTray();
  return (
    <PanelSection title="Notifications">
      <PanelToggle
        label="Notifications allowed"
        value={allowed}
        onChange={(value) => useTray.setState({ allowed: value })}
      />
      <button onClick={emitTestPush}>Send a test push</button>
      {shown.length > 0 && (
        <PanelSection title="Shown: press to open">
          {shown.map((notification, index) => (
            <button key={index} onClick={() => notifier.press(notification)}>
              <b>{notification.title}</b> {notification.body}
            </button>
          ))}
        </PanelSection>
      )}
      {scheduled.length > 0 && (
        <PanelSection title="Scheduled: press to ring now">
          {scheduled.map((notification) => (
            <button key={notification.id} onClick={() => notifier.ring(notification)}>
              <b>{notification.title}</b> {new Date(notification.at).toLocaleString()}
            </button>
          ))}
        </PanelSection>
      )}
    </PanelSection>
  );
}
