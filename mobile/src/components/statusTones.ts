import type { Tone } from '../ui';

/** For whatever is handed in and decided on. */
export const statusTones = {
  draft: 'neutral',
  submitted: 'warning',
  pending: 'warning',
  approved: 'success',
  rejected: 'danger',
  withdrawn: 'neutral',
  cancelled: 'neutral',
  paid: 'success',
} satisfies Record<string, Tone>;
