import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { useHaptic } from '../foundation/useUi';

/**
 * A form whose errors appear once a field is left. `submit(save)` makes the press handler:
 * it hands `save` the parsed values, or vibrates and focuses the first field in error.
 */
export function useZodForm<Values extends FieldValues, Parsed>(
  schema: z.ZodType<Parsed, Values>,
  defaultValues: NoInfer<DefaultValues<Values>>,
) {
  const haptic = useHaptic();
  const form = useForm<Values, unknown, Parsed>({
    resolver: zodResolver(schema),
    defaultValues,
    mode: 'onTouched',
  });
  const submit = (save: (parsed: Parsed) => unknown) => () =>
    form.handleSubmit(
      (parsed) => save(parsed),
      () => haptic('error'),
    )();
  // The form keeps its identity between renders, so effects can depend on it.
  return Object.assign(form, { submit });
}
