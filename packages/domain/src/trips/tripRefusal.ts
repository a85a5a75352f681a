import { defineRefusals } from '../refusal';

export const tripRefusal = defineRefusals('trips', [
  'impossible-coordinates',
  'too-many-points',
  'too-long',
  'too-far',
  'in-future',
  'distance-needed',
  'reason-needed',
  'odometer-backwards',
  'unknown-dimension',
  'unfinished',
  'in-another-claim',
  'in-claim',
  'locked',
  'no-rate',
]);
