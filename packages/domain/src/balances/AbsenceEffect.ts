import { Refusal, type RefusalData } from '../refusal';
import { type Amount, numberOf } from './Amount';
import { balanceRefusal } from './refusals';

/** What an application does to the balance that it draws: days for vacation, minutes otherwise. */
export interface AbsenceEffect {
  balance: 'vacation' | 'flex' | 'comp';
  cost: Amount;
  /** The scheduled dates that it covers. */
  workdays: number;
  /** Cost and what is then left to book: for each leave year that vacation touches, or once for time. */
  parts: { leaveYear: string | null; cost: Amount; left: Amount }[];
  /** Vacation days that go unpaid because of it. */
  unpaid: Amount;
  /** It reaches past the published roster, so the cost is reckoned from the days worked per week. */
  estimated: boolean;
  /** Why it cannot be granted. */
  refusal: RefusalData | null;
}

/** Null is the effect of absence that draws no balance, which is never refused. */
export function assertAffordable(
  effect: AbsenceEffect | null,
  { acceptsUnpaid }: { acceptsUnpaid: boolean },
) {
  if (effect?.refusal) throw new Refusal(effect.refusal.code, effect.refusal.details);
  if (effect && numberOf(effect.unpaid) > 0 && !acceptsUnpaid) throw balanceRefusal('unpaid-unconfirmed');
}
