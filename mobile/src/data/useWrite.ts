import type { ArgumentOf, Call, OutputOf } from '@hourwell/api';
import { useMutation } from '@tanstack/react-query';
import { useSession } from '../providers/SessionContext';
import { refreshAfterWrite } from '../store/lastLists';
import { useShowError } from './useShowError';

interface WriteOptions<C extends Call> {
  onSuccess?(output: OutputOf<C>, input: ArgumentOf<C>): unknown;
  /** Replaces the toast. */
  onError?(error: Error, input: ArgumentOf<C>): unknown;
}

/** A write, after which every list is refreshed as it comes into view. So it is after a refusal, which often means that they are stale. */
export function useWrite<C extends Call>(call: C, { onSuccess, onError }: WriteOptions<C> = {}) {
  const { client, queryClient } = useSession();
  const showError = useShowError();
  return useMutation({
    mutationFn: (input: ArgumentOf<C>) => client.call(call, input),
    onSuccess,
    onError: onError ?? ((error) => showError(error)),
    onSettled: () => refreshAfterWrite(queryClient),
  });
}
