import type { ArgumentOf, Call, OutputOf } from '@hourwell/api';
import type { DataTag } from '@tanstack/react-query';

/** Where `useRead` keeps a call's answer; typed, for `getQueryData` and `setQueryData`. */
export const queryKeyOf = <C extends Call>(call: C, input: ArgumentOf<C>) =>
  [call.path, input] as unknown as DataTag<readonly unknown[], OutputOf<C>>;
