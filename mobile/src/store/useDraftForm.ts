import { useEffect, useState } from 'react';
import { type DefaultValues, type FieldValues, useForm, type UseFormProps } from 'react-hook-form';
import { useShowError } from '../data/useShowError';
import { useSession } from '../providers/SessionContext';

/** A form that reopens with what was typed, until `discardDraft` is called: once it is saved, or given up. */
export function useDraftForm<Values extends FieldValues, Output = Values>(
  key: string,
  options: UseFormProps<Values, unknown, Output> & { defaultValues: DefaultValues<Values> },
) {
  const { drafts } = useSession();
  const showError = useShowError();
  const [draft] = useState(() => drafts.get<Values>(key));
  const form = useForm<Values, unknown, Output>({
    mode: 'onTouched',
    ...options,
    defaultValues: { ...options.defaultValues, ...draft },
  });

  useEffect(() => {
    const { unsubscribe } = form.watch((values, { name }) => {
      if (name) drafts.set(key, { ...values }).catch(showError);
    });
    return unsubscribe;
  }, [drafts, form, key, showError]);

  return { form, restored: draft !== null, discardDraft: () => void drafts.remove(key).catch(showError) };
}
