import type { Tone } from '../ui';

/** For whatever is handed in and decided on. */
export const statusTones = {
  draft: 'neutral',
  submitted: 'warning',
  approved: 'success',
  rejected: 'danger',
  paid: 'success',
} satisfies Record<string, Tone>;
