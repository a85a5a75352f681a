import { CallFailure } from '@hourwell/api';
import {
  dehydrate,
  type DehydratedState,
  hydrate,
  QueryClient,
  type QueryFilters,
} from '@tanstack/react-query';
import type { Shelf } from './Shelf';

const FRESH_MS = 30_000;
const MOST_LISTS_KEPT = 40;
/** Android's SQLite cannot read back a value of 2 MB. */
const MOST_CHARACTERS_KEPT = 600_000;
const SAVE_DELAY_MS = 500;

/** How long an answer that is not for offline use stays in memory once no screen shows it. */
export const UNKEPT_ANSWER_MS = 60_000;

/** Names the shape of the server's answers. When that changes, so does this, and the lists are fetched anew. */
const KEY = 'last-lists-1';

/** A query cache that starts with the lists last seen. */
export async function openLastLists(shelf: Shelf) {
  const queryClient = new QueryClient({
    defaultOptions: {
      // The phone's own idea of being online can be wrong, so every request is tried.
      queries: {
        networkMode: 'always',
        staleTime: FRESH_MS,
        gcTime: Infinity,
        retry: (failures, error) => failures < 1 && error instanceof CallFailure && error.reason === 'server',
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  hydrate(queryClient, (await shelf.read<DehydratedState>(KEY).catch(() => null)) ?? {});
  await queryClient.invalidateQueries();
  return queryClient;
}

function thoseThatFit<Item>(items: Item[]) {
  let room = MOST_CHARACTERS_KEPT;
  return items.filter((item) => {
    const { length } = JSON.stringify(item);
    if (length > room) return false;
    room -= length;
    return true;
  });
}

/** Saves the most recent answers as they arrive, until the returned function is called. */
export function keepLastLists(queryClient: QueryClient, shelf: Shelf) {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function save() {
    timer = undefined;
    // A list whose refresh failed still has its data, and that is the one needed offline.
    const { queries } = dehydrate(queryClient, {
      shouldDehydrateQuery: ({ state, meta }) => state.data !== undefined && meta?.offline !== false,
    });
    const newest = queries
      .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
      .slice(0, MOST_LISTS_KEPT)
      .map((query) => ({ ...query, state: { ...query.state, status: 'success', error: null } }));
    // These are copies of what the server has, so a full disk loses nothing.
    shelf.write(KEY, { queries: thoseThatFit(newest), mutations: [] }).catch(() => undefined);
  }

  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    if (event.type === 'updated' && event.action.type === 'success')
      timer ??= setTimeout(save, SAVE_DELAY_MS);
  });
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}

export const forgetLastLists = (shelf: Shelf) => shelf.remove(KEY);

export function refreshAfterWrite(queryClient: QueryClient) {
  const changed: QueryFilters = { predicate: ({ meta }) => meta?.changedByWrites !== false };
  // An answer that is already on its way may be from before the write.
  void queryClient.cancelQueries(changed).then(() => queryClient.invalidateQueries(changed));
}
