import * as calls from '@hourwell/api/cards';
import { route, type ServerFeature } from '../../server';
import { match, setLink, unmatch } from './cardMatching';
import { cardsImport } from './cardsImport';
import { readTransaction, readUnmatched } from './readCards';

export const cardsFeature: ServerFeature = {
  routes: [
    route(calls.listUnmatchedTransactions, readUnmatched),
    route(calls.getCardTransaction, readTransaction),
    route(calls.matchTransaction, match),
    route(calls.unmatchTransaction, unmatch),
    route(calls.setTransactionLink, setLink),
  ],
  imports: [cardsImport],
};
