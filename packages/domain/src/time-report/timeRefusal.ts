import { defineRefusals, Refusal } from '../refusal';

export const timeRefusal = defineRefusals('time-report', [
  'not-hours',
  'day-limit',
  'overlap',
  'overlaps-shift',
  'break-too-long',
  'other-period',
  'not-counted',
  'too-old',
  'unknown-code',
  'unknown-shift',
  'too-many-rows',
  'punches-changed',
  'punches-too-short',
  'read-only',
  'no-such-period',
  'not-started',
  'repair-first',
  'changed',
  'submit-earlier-first',
  'approve-earlier-first',
  'absence-pending',
]);

/** For finding out what a change would do. */
export function orRefusal<Result>(attempt: () => Result): Result | Refusal {
  try {
    return attempt();
  } catch (error) {
    if (error instanceof Refusal) return error;
    throw error;
  }
}
