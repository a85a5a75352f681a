import { defineRefusals } from '../refusal';

export const balanceRefusal = defineRefusals('balances', [
  'vacation-short',
  'flex-short',
  'comp-short',
  'whole-days-only',
  'no-scheduled-time',
  'no-flex',
  'unpaid-unconfirmed',
  'too-far-ahead',
  'before-start',
]);
