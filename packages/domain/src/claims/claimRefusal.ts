import { defineRefusals } from '../refusal';

/** What stops a claim from being submitted. */
export const CLAIM_BLOCKERS = [
  'empty',
  'unmatched-card',
  'missing-receipt',
  'unknown-category',
  'missing-rate',
  'missing-mileage-rate',
] as const;

export const claimRefusal = defineRefusals('claims', [
  ...CLAIM_BLOCKERS,
  'closed',
  'total-changed',
  'too-many-expenses',
  'too-many-trips',
]);
