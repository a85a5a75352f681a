import { CallFailure } from '@hourwell/api';
import { instant } from '@hourwell/domain/calendar';
import { commonRefusal } from '@hourwell/domain/refusal';
import type { ReactNode } from 'react';
import { commonTexts } from '../i18n/commonTexts';
import { useErrorText } from '../i18n/useErrorText';
import { useFormat } from '../i18n/useFormat';
import { useTexts } from '../i18n/useTexts';
import { useNow } from '../providers/useNow';
import { Banner, ErrorState, SkeletonList } from '../ui';

/** What `useRead` and `usePagedRead` have in common. */
export interface Read<Data> {
  data: Data | undefined;
  error: Error | null;
  dataUpdatedAt: number;
  refetch(): Promise<unknown>;
}

const isOffline = (error: unknown) => error instanceof CallFailure && error.reason === 'offline';

/** The last answer stands in for a missing one, but not for something that is gone or no longer theirs to see. */
export const shownData = <Data,>({ data, error }: Read<Data>) =>
  commonRefusal.is(error, 'not-found') || commonRefusal.is(error, 'forbidden') ? undefined : data;

function Age({ query }: { query: Read<unknown> }) {
  const t = useTexts(commonTexts);
  const now = useNow(30_000);
  const age = useFormat().relative(instant(Math.min(query.dataUpdatedAt, now)), now);
  return (
    <Banner
      tone="neutral"
      icon="cloud-off"
      message={t(isOffline(query.error) ? 'offlineSince' : 'staleSince', { age })}
    />
  );
}

/** Says how old the data is, when it could not be refreshed. */
export function StaleNotice({ query }: { query: Read<unknown> }) {
  return query.error && shownData(query) !== undefined ? <Age query={query} /> : null;
}

export function LoadError({ query }: { query: Pick<Read<unknown>, 'error' | 'refetch'> }) {
  const t = useTexts(commonTexts);
  const errorText = useErrorText();
  return (
    <ErrorState
      icon={isOffline(query.error) ? 'cloud-off' : undefined}
      title={t('notLoaded')}
      message={errorText(query.error)}
      onRetry={() => void query.refetch()}
    />
  );
}

export interface LoadedProps<Data> {
  query: Read<Data>;
  skeleton?: ReactNode;
  children(data: Data): ReactNode;
}

/** A skeleton, then the data or an error with a retry. */
export function Loaded<Data>({ query, skeleton = <SkeletonList />, children }: LoadedProps<Data>) {
  const data = shownData(query);
  if (data === undefined) return query.error ? <LoadError query={query} /> : skeleton;
  return (
    <>
      <StaleNotice query={query} />
      {children(data)}
    </>
  );
}
