import type { ArgumentOf, Call } from '@hourwell/api';
import type { TestOrganisation } from '../../testing/TestOrganisation';

/** Goes into a free text of what `prepare` makes. The table looks for it in what the others are answered. */
export const PRIVATE = 'for-the-owner-only';

export interface AccessCase<C extends Call = Call> {
  call: C;
  /** Who may make the call: Anna, unless it is one for her manager. */
  as?: 'anna' | 'maria';
  /**
   * What the same input gives everyone else in the organisation: a refusal, their own data while
   * Anna's stays untouched, or what the whole organisation may see.
   */
  others: 'refused' | 'own-data' | 'shared';
  /** Sets up a fresh organisation, and returns an input with which the call succeeds. */
  prepare(org: TestOrganisation): ArgumentOf<C> | Promise<ArgumentOf<C>>;
}

export const accessCase = <C extends Call>(
  call: C,
  rest: NoInfer<Omit<AccessCase<C>, 'call'>>,
): AccessCase => ({
  call,
  ...rest,
});
