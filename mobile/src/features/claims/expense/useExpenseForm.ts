import { listOpenClaims } from '@hourwell/api/claims';
import { isWithin } from '@hourwell/domain/calendar';
import { useEffect, useState } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { v4 as uuid } from 'uuid';
import { useRead } from '../../../data/useRead';
import { useFormat } from '../../../i18n/useFormat';
import { useProfile, useToday } from '../../../providers/SessionContext';
import { useDraftForm } from '../../../store/useDraftForm';
import { useReceipt } from '../../receipts/useReceipt';
import {
  expenseDraftKey,
  type ExpenseSource,
  type ExpenseValues,
  expenseValuesSchema,
  type FillableField,
  startingValues,
} from './expenseValues';
import { type Filling, fillingFrom } from './fromReading';
import { useExpenseHints } from './useExpenseHints';

function fillIn(form: Pick<UseFormReturn<ExpenseValues>, 'getValues' | 'setValue'>, filling: Filling) {
  for (const [field, value] of Object.entries(filling) as [FillableField, ExpenseValues[FillableField]][]) {
    if (form.getValues('settled').includes(field) || form.getValues(field) === value) continue;
    form.setValue(field, value, { shouldValidate: value !== null });
  }
}

/** A form that the receipt's reading and the person's history fill in around what the person types. */
export function useExpenseForm(openedFor: ExpenseSource) {
  const [source] = useState(openedFor);
  const format = useFormat();
  const today = useToday();
  const { currency } = useProfile().organisation;
  // The id stays out of the draft: one that was saved with no reply, and is later typed over, must not replace that expense.
  const [id] = useState(() => source.expense?.id ?? uuid());
  const [start] = useState(() => startingValues(source, { currency, today, format }));
  const { form, restored, discardDraft } = useDraftForm(expenseDraftKey(source), expenseValuesSchema, start);
  const values = useWatch({ control: form.control }) as ExpenseValues;

  // The draft may have been left with another claim or receipt than the one that it is opened for now.
  useEffect(() => {
    for (const field of ['claimId', 'receiptId'] as const) {
      const wanted = source[field];
      if (wanted && form.getValues(field) !== wanted) form.setValue(field, wanted);
    }
  }, [form, source]);

  const hasNewReceipt = values.receiptId !== null && values.receiptId !== source.expense?.receiptId;
  const receiptState = useReceipt(hasNewReceipt ? values.receiptId : null);
  const fields = receiptState.receipt?.fields;
  useEffect(() => {
    if (fields) fillIn(form, fillingFrom(fields, form.getValues(), format));
  }, [form, fields, format]);

  const hints = useExpenseHints(id, values);
  const category = hints?.category;
  useEffect(() => {
    if (category !== undefined) fillIn(form, { category });
  }, [form, category]);

  const choosesClaim = start.claimId === null;
  const openClaims = useRead(listOpenClaims, {}, { enabled: choosesClaim }).data?.claims ?? [];
  const { date } = values;
  const claimId = (date && openClaims.find((claim) => isWithin(date, claim))?.id) ?? null;
  useEffect(() => {
    if (choosesClaim) fillIn(form, { claimId });
  }, [form, choosesClaim, claimId]);

  function settle(field: FillableField) {
    const settled = form.getValues('settled');
    if (!settled.includes(field)) form.setValue('settled', [...settled, field]);
  }

  return {
    id,
    form,
    values,
    restored,
    discardDraft,
    settle,
    hasNewReceipt,
    receiptState,
    duplicate: hints?.duplicate ?? null,
    openClaims: choosesClaim ? openClaims : null,
  };
}

export type ExpenseFormState = ReturnType<typeof useExpenseForm>;
