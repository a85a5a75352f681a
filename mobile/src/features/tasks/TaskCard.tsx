import { dateAt, type Instant } from '@hourwell/domain/calendar';
import { isApproval, type Task, type TaskKind, topicOf, urgencyOf } from '@hourwell/domain/tasks';
import { space } from '@hourwell/theme';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { useProfile } from '../../providers/SessionContext';
import { Card, type IconName, ListRow, Stack, StatusPill } from '../../ui';
import { taskTexts } from './taskTexts';

const ICONS: Record<TaskKind, IconName> = {
  approve_absence: 'calendar-off',
  approve_time: 'clock',
  approve_claim: 'receipt-text',
  approve_shift: 'calendar-plus',
  submit_time: 'send',
};

const TONES = { overdue: 'danger', soon: 'warning', later: 'neutral' } as const;

/** Whose it is, what it is about and when it is due. */
export function TaskCard({ task, now, onPress }: { task: Task; now: Instant; onPress?(): void }) {
  const t = useTexts(taskTexts);
  const format = useFormat();
  const { zone } = useProfile().organisation;
  const [kind, dates] = [t(`kinds.${topicOf(task)}`), format.range(task.dates)];
  const urgency = urgencyOf(task, now);
  const deadline = `${format.date(dateAt(task.deadline, zone))} ${format.time(task.deadline)}`;

  return (
    <Card flush>
      <ListRow
        icon={ICONS[task.kind]}
        title={isApproval(task.kind) ? task.employeeName : kind}
        subtitle={
          isApproval(task.kind) ? [`${kind} · ${dates}`, task.title].filter(Boolean).join('\n') : dates
        }
        onPress={onPress}
      >
        {!task.done && (
          <Stack style={styles.deadline}>
            <StatusPill
              icon="alarm-clock"
              tone={TONES[urgency]}
              label={t(urgency === 'overdue' ? 'wasDue' : 'due', { deadline })}
            />
          </Stack>
        )}
      </ListRow>
    </Card>
  );
}

const styles = StyleSheet.create({ deadline: { marginTop: space.xs } });
