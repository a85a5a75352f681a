import { defineRefusals } from '../refusal';

export const timeRefusal = defineRefusals('time-report', [
  'day-limit',
  'overlap',
  'overlaps-shift',
  'break-too-long',
  'other-period',
  'not-counted',
  'unknown-code',
  'unknown-shift',
  'too-many-rows',
  'punches-changed',
  'read-only',
  'no-such-period',
  'not-started',
  'submit-earlier-first',
  'approve-earlier-first',
  'absence-pending',
]);
