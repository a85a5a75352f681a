import { monthKeysIn, sharedDates } from '@hourwell/domain/calendar';
import { bookingWindow } from '@hourwell/domain/cards';
import {
  claimedExpenses,
  type ClaimFacts,
  claimTotals,
  type ExpenseClaim,
  type RateTable,
} from '@hourwell/domain/claims';
import { rangeOver } from '@hourwell/domain/schedule';
import { byTimeDriven, mileageTerms, type PricedTrip, priceTrip, type Trip } from '@hourwell/domain/trips';
import { uniq } from 'es-toolkit';
import type { Context } from '../../server';
import { listUnmatchedIn } from '../cards/cardRepository';
import { findClaimedTrips } from '../trips/tripRepository';
import { listClaimsInMonths } from './claimRepository';
import { ratesFor } from './rateRepository';

export const pricedInOrder = ({ organisation }: Context, trips: Trip[]) =>
  trips.map((trip) => priceTrip(trip, mileageTerms(organisation))).sort(byTimeDriven);

/** Frozen once the claim is submitted, and until then at today's rates and settings. */
export const totalsOf = (ctx: Context, claim: ExpenseClaim, trips: PricedTrip[], rates: RateTable) =>
  claim.submission?.totals ?? claimTotals({ expenses: claim.expenses, trips, rates }, ctx.organisation);

/** Everything that a review looks at. */
export async function gatherFacts(ctx: Context, claim: ExpenseClaim): Promise<ClaimFacts> {
  const dates = uniq(claim.expenses.map(({ date }) => date));
  const span = rangeOver([claim.from, claim.to, ...dates]);
  const near = dates.map((date) => bookingWindow({ from: date, to: date }));
  const months = monthKeysIn(claim.tripIds.length > 0 ? [...near, claim] : near);
  const [linkedTrips, rates, unmatched, neighbours] = await Promise.all([
    findClaimedTrips(ctx.db, [claim]),
    ratesFor(ctx, [claim]),
    listUnmatchedIn(ctx.db, claim.userId, bookingWindow(span)),
    listClaimsInMonths(ctx.db, claim.userId, months, claim.id),
  ]);
  const trips = pricedInOrder(ctx, linkedTrips);
  const alongside = neighbours.filter((other) => trips.length > 0 && sharedDates(other, claim));
  return {
    claim,
    trips,
    unmatched,
    totals: totalsOf(ctx, claim, trips, rates),
    claimed: claimedExpenses([claim, ...neighbours], rates, ctx.organisation),
    claimedTrips: [...trips, ...(await findClaimedTrips(ctx.db, alongside))],
  };
}
