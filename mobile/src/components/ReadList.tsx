import { List, type ListProps } from '../ui';
import { LoadError, type Read, StaleNotice } from './Loaded';

interface ReadListProps<Item> extends Omit<
  ListProps<Item>,
  'loading' | 'loadingMore' | 'onEndReached' | 'onRefresh'
> {
  query: Read<unknown> & { loadMore?(): void; loadingMore?: boolean };
}

/** A list filled by one read: its skeleton, error, age, pull to refresh and further pages. */
export function ReadList<Item>({ query, header, empty, ...list }: ReadListProps<Item>) {
  const missing = query.data === undefined;
  return (
    <List
      {...list}
      header={
        <>
          {header}
          <StaleNotice query={query} />
        </>
      }
      loading={missing && !query.error}
      empty={missing ? <LoadError query={query} /> : empty}
      onRefresh={() => query.refetch()}
      onEndReached={query.loadMore}
      loadingMore={query.loadingMore}
    />
  );
}
