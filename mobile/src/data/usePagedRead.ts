import type { ArgumentOf, Call, OutputOf } from '@hourwell/api';
import type { Page } from '@hourwell/domain/input';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { z } from 'zod';
import { UNKEPT_ANSWER_MS } from '../store/lastLists';
import { useIsInView } from './useIsInView';
import { useReadCall } from './useReadCall';

type ItemOf<C extends Call> = OutputOf<C> extends Page<infer Item> ? Item : never;

/** A list whose call takes a `cursor` and answers with a `Page`. `data` is the first page holding every item so far. */
export function usePagedRead<C extends Call<z.ZodType, Page<unknown>>>(
  call: C,
  input: Omit<ArgumentOf<C>, 'cursor'>,
  { offline = true } = {},
) {
  const read = useReadCall();
  const { data, error, dataUpdatedAt, refetch, hasNextPage, isFetching, isFetchingNextPage, fetchNextPage } =
    useInfiniteQuery({
      queryKey: [call.path, input, 'pages'],
      queryFn: async ({ pageParam }) =>
        (await read(call, { ...input, cursor: pageParam } as ArgumentOf<C>)) as OutputOf<C> & Page<ItemOf<C>>,
      initialPageParam: null as string | null,
      getNextPageParam: (page) => page.next,
      subscribed: useIsInView(),
      meta: { offline },
      ...(offline ? {} : { gcTime: UNKEPT_ANSWER_MS }),
    });
  const merged = useMemo(
    () => data?.pages[0] && { ...data.pages[0], items: data.pages.flatMap((page) => page.items) },
    [data],
  );

  function loadMore() {
    if (hasNextPage && !isFetching) void fetchNextPage();
  }
  return {
    data: merged,
    error,
    dataUpdatedAt,
    refetch,
    hasMore: hasNextPage,
    loadMore,
    loadingMore: isFetchingNextPage,
  };
}
