import { defineRefusals } from '../refusal';

export const tripRefusal = defineRefusals('trips', [
  'impossible-coordinates',
  'too-many-points',
  'too-far',
  'in-future',
  'distance-needed',
  'reason-needed',
  'odometer-backwards',
  'odometer-disagrees',
  'unfinished',
  'in-another-claim',
  'locked',
  'no-rate',
]);
