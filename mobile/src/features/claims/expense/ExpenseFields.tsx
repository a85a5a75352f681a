import { useMemo } from 'react';
import { DimensionFields } from '../../../components/DimensionFields';
import { useFormat } from '../../../i18n/useFormat';
import { useTexts } from '../../../i18n/useTexts';
import { useProfile } from '../../../providers/SessionContext';
import {
  Form,
  FormDateField,
  FormSelectField,
  FormSwitchRow,
  FormTextField,
  SelectField,
  SideBySide,
} from '../../../ui';
import { useCategories } from '../useCategories';
import { ClaimChoice } from './ClaimChoice';
import { currencyOptions } from './currencies';
import { expenseTexts } from './expenseTexts';
import type { FillableField } from './expenseValues';
import { differingTotal, unsureFields } from './fromReading';
import type { ExpenseFormState } from './useExpenseForm';

const EXPLAINED = ['merchant', 'date', 'amount', 'vat', 'category', 'claimId'] as const;

/** `matched` means that a card transaction says who paid. */
export function ExpenseFields({ state, matched }: { state: ExpenseFormState; matched: boolean }) {
  const t = useTexts(expenseTexts);
  const format = useFormat();
  const categories = useCategories();
  const homeCurrency = useProfile().organisation.currency;
  const { form, values, settle, openClaims } = state;
  const { receipt } = state.receiptState;
  const currencies = useMemo(
    () => currencyOptions(homeCurrency, values.currency),
    [homeCurrency, values.currency],
  );
  const unsure = unsureFields(receipt, values.settled);
  const onReceipt = differingTotal(receipt, values);

  const bind = (name: FillableField) => ({
    control: form.control,
    name,
    label: t(`fields.${name}`),
    onEdited: () => settle(name),
    ...(unsure.includes(name) && { warning: t('unsure') }),
  });

  return (
    <Form errorText={(_, field) => t(`errors.${EXPLAINED.find((name) => name === field) ?? 'other'}`)}>
      <FormTextField {...bind('merchant')} maxLength={120} autoCapitalize="words" />
      <SideBySide>
        <FormTextField
          {...bind('amount')}
          kind="decimal"
          hint={onReceipt && t('onReceipt', { amount: format.money(onReceipt) })}
        />
        <FormSelectField {...bind('currency')} options={currencies} />
      </SideBySide>
      <SideBySide>
        <FormTextField {...bind('vat')} kind="decimal" />
        <FormDateField {...bind('date')} />
      </SideBySide>
      <FormSelectField
        {...bind('category')}
        options={categories.options}
        hint={values.category && !values.settled.includes('category') ? t('usualCategory') : null}
      />
      {openClaims && <ClaimChoice state={state} claims={openClaims} />}
      <SelectField
        label={t('fields.paidBy')}
        value={matched ? 'company_card' : values.paidBy}
        onChange={(paidBy) => form.setValue('paidBy', paidBy)}
        disabled={matched}
        hint={matched ? t('matched') : null}
        options={[
          { value: 'employee', label: t('paidBy.employee'), hint: t('paidBy.employeeHint'), icon: 'wallet' },
          {
            value: 'company_card',
            label: t('paidBy.company_card'),
            hint: t('paidBy.cardHint'),
            icon: 'credit-card',
          },
        ]}
      />
      <DimensionFields
        value={values.dimensions}
        onChange={(dimensions) => form.setValue('dimensions', dimensions)}
      />
      <FormTextField
        control={form.control}
        name="note"
        label={t('fields.note')}
        placeholder={t('noteHint')}
        maxLength={500}
        multiline
      />
      <FormSwitchRow {...bind('refund')} hint={t('refundHint')} />
    </Form>
  );
}
