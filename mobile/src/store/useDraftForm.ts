import { useEffect, useState } from 'react';
import type { DefaultValues, FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { useShowError } from '../data/useShowError';
import { useSession } from '../providers/SessionContext';
import { useZodForm } from '../ui';

/** A form that reopens with what was typed, until `discardDraft` is called: once it is saved, or given up. */
export function useDraftForm<Values extends FieldValues, Parsed>(
  key: string,
  schema: z.ZodType<Parsed, Values>,
  defaultValues: NoInfer<DefaultValues<Values>>,
) {
  const { drafts } = useSession();
  const showError = useShowError();
  const [draft] = useState(() => drafts.get<Values>(key));
  const form = useZodForm(schema, { ...defaultValues, ...draft });

  useEffect(() => {
    const { unsubscribe } = form.watch((values, { name }) => {
      if (name) drafts.set(key, { ...values }).catch(showError);
    });
    return unsubscribe;
  }, [drafts, form, key, showError]);

  return { form, restored: draft !== null, discardDraft: () => void drafts.remove(key).catch(showError) };
}
