import { decisionCommentSchema, lacksComment, type Outcome, type Task } from '@hourwell/domain/tasks';
import { useState } from 'react';
import { useTexts } from '../../i18n/useTexts';
import { useDraft } from '../../store/useDraft';
import { Button, Sheet, SideBySide, TextField } from '../../ui';
import { taskTexts } from './taskTexts';
import { useDecide } from './useDecide';

export function DecisionButtons({ task }: { task: Task }) {
  const t = useTexts(taskTexts);
  const [draft, setDraft] = useDraft<string>(`tasks/comment/${task.id}`);
  const [step, setStep] = useState<'choosing' | 'commenting' | 'comment-missing'>('choosing');
  const decide = useDecide(() => setDraft(null));
  const sending = decide.isPending ? decide.variables.outcome : null;

  function send(outcome: Outcome, comment = '') {
    if (lacksComment(outcome, comment)) setStep('comment-missing');
    else decide.mutate({ id: task.id, revision: task.revision, outcome, comment });
  }

  return (
    <>
      <SideBySide>
        <Button
          variant="destructive"
          icon="x"
          label={t('reject')}
          disabled={!!sending}
          onPress={() => setStep('commenting')}
        />
        <Button
          icon="check"
          label={t('approve')}
          disabled={sending === 'rejected'}
          loading={sending === 'approved'}
          onPress={() => send('approved')}
        />
      </SideBySide>
      <Sheet
        open={step !== 'choosing'}
        title={t('reject')}
        onClose={() => setStep('choosing')}
        footer={
          <Button
            variant="destructive"
            label={t('sendRejection')}
            loading={sending === 'rejected'}
            onPress={() => send('rejected', draft ?? '')}
          />
        }
      >
        <TextField
          autoFocus
          multiline
          label={t('comment')}
          hint={t('commentHint', { name: task.employeeName })}
          error={step === 'comment-missing' ? t('refusals.comment-required') : null}
          maxLength={decisionCommentSchema.maxLength ?? undefined}
          value={draft ?? ''}
          onChangeText={(text) => {
            setDraft(text || null);
            setStep('commenting');
          }}
        />
      </Sheet>
    </>
  );
}
