import { earlierDate, laterDate } from '@hourwell/domain/calendar';
import { bookingWindow } from '@hourwell/domain/cards';
import {
  claimedExpenses,
  type ClaimFacts,
  claimTotals,
  type ExpenseClaim,
  type RateTable,
} from '@hourwell/domain/claims';
import { byTimeDriven, mileageTerms, type PricedTrip, priceTrip, type Trip } from '@hourwell/domain/trips';
import type { Context } from '../../server';
import { listUnmatchedIn } from '../cards/cardRepository';
import { findTrips } from '../trips/tripRepository';
import { listClaimsInMonths } from './claimRepository';
import { monthsOf } from './monthsOf';
import { ratesFor } from './rateRepository';

export const pricedInOrder = ({ organisation }: Context, trips: Trip[]) =>
  trips.map((trip) => priceTrip(trip, mileageTerms(organisation))).sort(byTimeDriven);

/** Frozen once the claim is submitted, and until then at today's rates and settings. */
export const totalsOf = (ctx: Context, claim: ExpenseClaim, trips: PricedTrip[], rates: RateTable) =>
  claim.submission?.totals ?? claimTotals({ expenses: claim.expenses, trips, rates }, ctx.organisation);

/** Everything that a review looks at. */
export async function gatherFacts(ctx: Context, claim: ExpenseClaim): Promise<ClaimFacts> {
  const dates = claim.expenses.map(({ date }) => date);
  const span = { from: dates.reduce(earlierDate, claim.from), to: dates.reduce(laterDate, claim.to) };
  const [linkedTrips, rates, unmatched, neighbours] = await Promise.all([
    findTrips(ctx.db, claim.tripIds),
    ratesFor(ctx, [claim]),
    listUnmatchedIn(ctx.db, claim.userId, bookingWindow(span)),
    listClaimsInMonths(ctx.db, claim.userId, monthsOf(dates), claim.id),
  ]);
  const trips = pricedInOrder(ctx, linkedTrips);
  return {
    claim,
    trips,
    unmatched,
    totals: totalsOf(ctx, claim, trips, rates),
    claimed: claimedExpenses([claim, ...neighbours], rates, ctx.organisation),
  };
}
