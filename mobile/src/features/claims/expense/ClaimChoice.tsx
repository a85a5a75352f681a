import type { ClaimLabel } from '@hourwell/api/claims';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useFormat } from '../../../i18n/useFormat';
import { useTexts } from '../../../i18n/useTexts';
import { SelectField } from '../../../ui';
import { ClaimSheet } from '../ClaimSheet';
import { claimTexts } from '../claimTexts';
import { expenseTexts } from './expenseTexts';
import type { ExpenseFormState } from './useExpenseForm';

const NEW_CLAIM = '+';

/** Puts the expense on an open claim, or on one that is made on the spot. */
export function ClaimChoice({ state, claims }: { state: ExpenseFormState; claims: ClaimLabel[] }) {
  const t = useTexts(expenseTexts);
  const claimText = useTexts(claimTexts);
  const format = useFormat();
  const [creating, setCreating] = useState(false);
  const { field, fieldState } = useController({ control: state.form.control, name: 'claimId' });

  function choose(id: string) {
    state.settle('claimId');
    field.onChange(id);
  }

  return (
    <>
      <SelectField
        ref={field.ref}
        label={t('fields.claimId')}
        value={field.value}
        error={fieldState.error && t('errors.claimId')}
        onChange={(value) => (value === NEW_CLAIM ? setCreating(true) : choose(value))}
        options={[
          ...claims.map((claim) => ({
            value: claim.id,
            label: claim.title,
            hint: format.range(claim),
            icon: 'folder' as const,
          })),
          { value: NEW_CLAIM, label: claimText('new'), icon: 'plus' },
        ]}
      />
      {creating && (
        <ClaimSheet date={state.values.date} onSaved={choose} onClose={() => setCreating(false)} />
      )}
    </>
  );
}
