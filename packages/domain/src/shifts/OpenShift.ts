import type { Instant } from '../calendar';
import { defineRefusals } from '../refusal';
import type { Shift } from '../schedule';

/** A shift that anyone in the organisation can ask for. */
export interface OpenShift extends Shift {
  startsAt: Instant;
  /** Who was granted it; null while it is still to be had. */
  userId: string | null;
}

type ShiftRequestStatus = 'pending' | 'granted' | 'denied' | 'cancelled';

export interface ShiftRequest {
  id: string;
  shiftId: string;
  userId: string;
  status: ShiftRequestStatus;
  createdAt: Instant;
  /** The approver's reason for a denial; null when the shift went to someone else or was withdrawn. */
  comment: string | null;
}

/** A person has one request for a shift, so asking twice changes nothing. */
export const shiftRequestId = (shiftId: string, userId: string) => `${shiftId}_${userId}`;

export const shiftOf = ({ startsAt: _startsAt, userId: _userId, ...shift }: OpenShift): Shift => shift;

export const shiftRefusal = defineRefusals('shifts', [
  'taken',
  'started',
  'clashes-with-shift',
  'clashes-with-absence',
  'not-employed',
  'already-decided',
]);
