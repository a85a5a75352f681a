import type { ReactNode } from 'react';
import { Screen, type ScreenProps } from '../ui';
import { Loaded, type LoadedProps, shownData } from './Loaded';

interface ReadScreenProps<Data>
  extends LoadedProps<Data>, Omit<ScreenProps, 'children' | 'footer' | 'onRefresh'> {
  /** Stays in place while the rest loads. */
  header?: ReactNode;
  footer?: ReactNode | ((data: Data) => ReactNode);
}

/** A screen filled by one read, with pull to refresh. One that is also typed in says `hasFields`. */
export function ReadScreen<Data>({
  query,
  skeleton,
  header,
  footer,
  children,
  ...screen
}: ReadScreenProps<Data>) {
  const data = shownData(query);
  return (
    <Screen
      hasFields={false}
      {...screen}
      onRefresh={() => query.refetch()}
      footer={data !== undefined && (typeof footer === 'function' ? footer(data) : footer)}
    >
      {header}
      <Loaded query={query} skeleton={skeleton}>
        {children}
      </Loaded>
    </Screen>
  );
}
