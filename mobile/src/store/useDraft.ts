import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useShowError } from '../data/useShowError';
import { useSession } from '../providers/SessionContext';

/** State that survives leaving the screen, a restart and an expired sign-in. Setting null removes it. */
export function useDraft<Value>(key: string) {
  const { drafts } = useSession();
  const showError = useShowError();
  const value = useStore(drafts.store, (all) => (all[key] ?? null) as Value | null);
  const setValue = useCallback(
    (next: Value | null) =>
      void (next === null ? drafts.remove(key) : drafts.set(key, next)).catch(showError),
    [drafts, key, showError],
  );
  return [value, setValue] as const;
}
