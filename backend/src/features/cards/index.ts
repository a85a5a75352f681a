import * as calls from '@hourwell/api/cards';
import { queryRoute, route, type ServerFeature } from '../../server';
import { match, setLink, unmatch } from './cardMatching';
import { cardsImport } from './cardsImport';
import { findUnmatched, findWithClaims, withCandidates, withFlags } from './readCards';

export const cardsFeature: ServerFeature = {
  routes: [
    queryRoute(calls.listUnmatchedTransactions, findUnmatched, withFlags),
    queryRoute(calls.getCardTransaction, findWithClaims, withCandidates),
    route(calls.matchTransaction, match),
    route(calls.unmatchTransaction, unmatch),
    route(calls.setTransactionLink, setLink),
  ],
  imports: [cardsImport],
};
