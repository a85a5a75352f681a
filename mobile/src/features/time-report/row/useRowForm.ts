import { Refusal } from '@hourwell/domain/refusal';
import {
  type ReportEdit,
  type RowEntry,
  type Timesheet,
  totalMinutes,
  tryEdit,
  workedOn,
} from '@hourwell/domain/time-report';
import { useState } from 'react';
import { v4 as uuid } from 'uuid';
import { useShowError } from '../../../data/useShowError';
import { commonTexts } from '../../../i18n/commonTexts';
import { useTexts } from '../../../i18n/useTexts';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useSession } from '../../../providers/SessionContext';
import { useDraftForm } from '../../../store/useDraftForm';
import { useConfirm, useHaptic, useToast } from '../../../ui';
import { editOutbox, saveEdit } from '../editOutbox';
import type { RowRoute } from '../routes';
import { rowTexts } from './rowTexts';
import { entryOfEdit, openingValues, rowFormSchema, storedRow, valuesOfEntry } from './rowValues';

/** What saving the entry would come to, or why it cannot be saved. */
function outcomeOf(sheet: Timesheet, entry: RowEntry) {
  const after = tryEdit(sheet, { kind: 'row', row: entry }, 'preview');
  if (after instanceof Refusal) return after;
  const row = after.report.rows.find(({ id }) => id === entry.id);
  return row && { row, dayTotal: totalMinutes(workedOn(after, row.date)) };
}

export function useRowForm(sheet: Timesheet, { date, periodStart, rowId, refusedId }: RowRoute) {
  const t = useTexts(rowTexts);
  const common = useTexts(commonTexts);
  const session = useSession();
  const navigation = useAppNavigation();
  const [toast, confirm, haptic, showError] = [useToast(), useConfirm(), useHaptic(), useShowError()];

  const [opening] = useState(() => {
    const refused = session.outbox.itemsOf(editOutbox).find(({ id }) => id === refusedId);
    const entry = refused && entryOfEdit(refused.payload);
    if (!entry) return openingValues(sheet, date, rowId, uuid());
    return valuesOfEntry(refused.payload.periodStart === periodStart ? entry : { ...entry, id: uuid() });
  });
  const [storedId] = useState(() => storedRow(sheet, rowId)?.id);
  const draftKey = `time-report/row/${periodStart}/${refusedId ?? storedId ?? rowId ?? date}`;
  const { form, restored, discardDraft } = useDraftForm(draftKey, rowFormSchema, opening);
  const [showsDraft, setShowsDraft] = useState(restored);
  const values = form.watch();
  const entry = rowFormSchema.safeParse(values).data;
  const outcome = entry && outcomeOf(sheet, entry);

  async function finish(edit: ReportEdit, message: string) {
    try {
      await saveEdit(session, periodStart, edit);
      if (refusedId) await session.outbox.discard(refusedId);
    } catch (error) {
      return showError(error);
    }
    discardDraft();
    toast(message);
    navigation.goBack();
  }

  return {
    form,
    values,
    preview: outcome instanceof Refusal ? undefined : outcome,
    refusal: outcome instanceof Refusal ? outcome : null,
    isStored: opening.id === storedId,
    showsDraft,
    startOver() {
      form.reset(opening);
      discardDraft();
      setShowsDraft(false);
    },
    save: form.submit((row) => {
      if (!(outcome instanceof Refusal))
        return finish({ kind: 'row', row }, t(row.date < periodStart ? 'corrected' : 'saved'));
      haptic('error');
      form.setFocus(values.by === 'hours' ? 'hours' : 'end');
    }),
    async remove() {
      const question = {
        title: t('deleteQuestion'),
        message: t('deleteHint'),
        confirmLabel: common('delete'),
      };
      if (await confirm({ ...question, destructive: true }))
        await finish({ kind: 'remove', date, rowId: opening.id }, t('deleted'));
    },
  };
}

export type RowForm = ReturnType<typeof useRowForm>;
