import type { ArgumentOf, Call, OutputOf } from '@hourwell/api';
import { useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { UNKEPT_ANSWER_MS } from '../store/lastLists';
import { queryKeyOf } from './queryKeyOf';
import { useIsInView } from './useIsInView';
import { useReadCall } from './useReadCall';

type ReadOptions<Output> = Pick<
  UseQueryOptions<Output>,
  'enabled' | 'staleTime' | 'gcTime' | 'refetchInterval' | 'placeholderData'
> & {
  /** False keeps the answer off the disk: signed URLs, routes, previews. */
  offline?: boolean;
  /** False for an answer that the person’s own writes never change, so that they do not refresh it. */
  changedByWrites?: boolean;
};

/** A call's answer: the last one at once, refreshed while its screen is showing. */
export function useRead<C extends Call>(
  call: C,
  input: ArgumentOf<C>,
  { offline = true, changedByWrites = true, ...options }: ReadOptions<OutputOf<C>> = {},
) {
  const read = useReadCall();
  return useQuery<OutputOf<C>>({
    queryKey: queryKeyOf(call, input),
    queryFn: () => read(call, input),
    subscribed: useIsInView(),
    meta: { offline, changedByWrites },
    ...(offline ? {} : { gcTime: UNKEPT_ANSWER_MS }),
    ...options,
  });
}
