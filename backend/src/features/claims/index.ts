import * as calls from '@hourwell/api/claims';
import { queryRoute, route, type ServerFeature } from '../../server';
import { claimApproval } from './claimApproval';
import { hasAnyClaim } from './claimRepository';
import { addTrips, readClaimableTrips, takeOffTrip } from './claimTrips';
import { readExpenseHints, removeExpense, storeExpense } from './expenses';
import { ratesImport } from './ratesImport';
import { findClaimPage, readClaim, readOpenClaims, withTotals } from './readClaims';
import { handInClaim, removeClaim, storeClaim } from './writeClaims';

export const claimsFeature: ServerFeature = {
  routes: [
    queryRoute(calls.listClaims, findClaimPage, withTotals),
    route(calls.listOpenClaims, readOpenClaims),
    route(calls.getClaim, readClaim),
    route(calls.saveClaim, storeClaim),
    route(calls.deleteClaim, removeClaim),
    route(calls.submitClaim, handInClaim),
    route(calls.saveExpense, storeExpense),
    route(calls.deleteExpense, removeExpense),
    route(calls.getExpenseHints, readExpenseHints),
    route(calls.listClaimableTrips, readClaimableTrips),
    route(calls.addClaimTrips, addTrips),
    route(calls.removeClaimTrip, takeOffTrip),
  ],
  approvals: [claimApproval],
  imports: [ratesImport],
  async checkSettings({ db, organisation }, before): Promise<Record<string, string>> {
    const isChanged = before && before.currency !== organisation.currency;
    return isChanged && (await hasAnyClaim(db))
      ? { currency: `Cannot change once there are claims; keep ${before.currency}` }
      : {};
  },
};
