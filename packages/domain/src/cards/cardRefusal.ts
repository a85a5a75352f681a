import { defineRefusals } from '../refusal';

export const cardRefusal = defineRefusals('cards', [
  'transaction-matched',
  'expense-matched',
  'refund-mismatch',
]);
