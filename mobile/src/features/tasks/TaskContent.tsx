import type { TaskDetail } from '@hourwell/api/tasks';
import { useState } from 'react';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { useFeatures } from '../../providers/AppContext';
import { useNow } from '../../providers/useNow';
import { Banner } from '../../ui';
import { TaskCard } from './TaskCard';
import { taskTexts } from './taskTexts';

/** The task's heading, and under it the feature's own view or the decision that was made. */
export function TaskContent({ task, detail }: TaskDetail) {
  const t = useTexts(taskTexts);
  const format = useFormat();
  const now = useNow(60_000);
  const [firstRevision] = useState(task.revision);
  const TaskView = useFeatures()
    .map(({ taskViews }) => taskViews?.[task.kind])
    .find(Boolean);
  const { decision } = task;

  return (
    <>
      {!task.done && task.revision !== firstRevision && <Banner tone="warning" message={t('resubmitted')} />}
      <TaskCard task={task} now={now} />
      {decision && (
        <Banner
          tone={decision.outcome === 'approved' ? 'success' : 'neutral'}
          title={t(`decidedBy.${decision.outcome}`, { name: decision.by.name })}
          message={[format.dayAndTime(decision.at), decision.comment].filter(Boolean).join('\n')}
        />
      )}
      {/* The feature that registers this view also wrote the handler that described the detail. */}
      {!task.done && TaskView && <TaskView task={task} detail={detail as never} />}
    </>
  );
}
