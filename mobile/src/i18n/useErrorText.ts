import { CallFailure } from '@hourwell/api';
import type { RefusalData } from '@hourwell/domain/refusal';
import { useCallback } from 'react';
import { useI18n } from './TranslationProvider';

const isRefusal = (error: unknown): error is RefusalData =>
  typeof error === 'object' && error !== null && 'code' in error && 'details' in error;

/** Turns a refusal, a failed call or anything thrown into a sentence that says what to do. */
export function useErrorText() {
  const { t } = useI18n();
  return useCallback(
    (error: unknown): string => {
      if (error instanceof CallFailure) return t(`common:failures.${error.reason}`);
      if (!isRefusal(error)) return t('common:failures.unexpected');
      const { count } = error.details;
      return t([error.code.replace('/', ':refusals.'), 'common:failures.unexpected'], {
        replace: error.details,
        count: typeof count === 'number' ? count : undefined,
      });
    },
    [t],
  );
}
