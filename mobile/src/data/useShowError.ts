import { commonRefusal } from '@hourwell/domain/refusal';
import { useCallback } from 'react';
import { useErrorText } from '../i18n/useErrorText';
import { useToast } from '../ui';

/** Toasts a failure. An expired sign-in is left to the Sign-in screen, which explains it. */
export function useShowError() {
  const toast = useToast();
  const errorText = useErrorText();
  return useCallback(
    (error: unknown) => {
      if (!commonRefusal.is(error, 'signed-out')) toast(errorText(error), 'danger');
    },
    [toast, errorText],
  );
}
