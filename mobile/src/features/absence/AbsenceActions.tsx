import { type AbsenceDetail, withdrawAbsence } from '@hourwell/api/absence';
import { type Absence, type AbsenceChange, pendingChange } from '@hourwell/domain/absence';
import { useState } from 'react';
import { useWrite } from '../../data/useWrite';
import { useTexts } from '../../i18n/useTexts';
import { Button, SideBySide, useConfirm, useToast } from '../../ui';
import { absenceTexts } from './absenceTexts';
import { ChangeSheet } from './ChangeSheet';
import { useShowSaved } from './useShowSaved';

function WithdrawButton({ absence }: { absence: Absence }) {
  const t = useTexts(absenceTexts);
  const toast = useToast();
  const confirm = useConfirm();
  const showSaved = useShowSaved();
  const withdraw = useWrite(withdrawAbsence, {
    onSuccess(saved) {
      showSaved(saved);
      toast(t('withdraw.done'));
    },
  });
  const changeId = pendingChange(absence)?.id ?? null;
  const label = t(changeId ? 'withdraw.change' : 'withdraw.application');

  async function askAndWithdraw() {
    const question = {
      title: `${label}?`,
      message: t('withdraw.message'),
      confirmLabel: t('withdraw.confirm'),
      destructive: true,
    };
    if (await confirm(question)) withdraw.mutate({ id: absence.id, changeId });
  }
  return <Button variant="destructive" label={label} loading={withdraw.isPending} onPress={askAndWithdraw} />;
}

export function AbsenceActions({ absence, actions }: Pick<AbsenceDetail, 'absence' | 'actions'>) {
  const t = useTexts(absenceTexts);
  const [asking, setAsking] = useState<AbsenceChange['kind'] | null>(null);
  return (
    <>
      <SideBySide>
        {actions.map((action) =>
          action === 'withdraw' ? (
            <WithdrawButton key={action} absence={absence} />
          ) : (
            <Button
              key={action}
              variant="tinted"
              label={t(`change.ask.${action}`)}
              onPress={() => setAsking(action)}
            />
          ),
        )}
      </SideBySide>
      {asking && <ChangeSheet absence={absence} kind={asking} onClose={() => setAsking(null)} />}
    </>
  );
}
