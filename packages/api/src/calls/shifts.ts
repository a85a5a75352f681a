import { cursorSchema, idSchema, type Page } from '@hourwell/domain/input';
import type { RefusalData } from '@hourwell/domain/refusal';
import type { Shift } from '@hourwell/domain/schedule';
import type { ShiftRequest } from '@hourwell/domain/shifts';
import { z } from 'zod';
import { defineRead, defineWrite } from '../Call';
import type { ScheduleDay } from './schedule';

export interface ShiftOffer {
  shift: Shift;
  /** The caller's own request for it. */
  request: ShiftRequest | null;
  /** Why the caller cannot work it. */
  obstacle: RefusalData | null;
}

/** What the approver sees of a request. */
export interface ShiftRequestDetail extends Pick<ShiftOffer, 'shift' | 'obstacle'> {
  /** The requester's week around the shift. */
  week: ScheduleDay[];
  /** How many others have asked for it. Granting denies them. */
  rivals: number;
}

const ofShift = z.strictObject({ shiftId: idSchema.max(60) });

/** Those that have not started and are still to be had, soonest first. */
export const listOpenShifts = defineRead('shifts/list', z.strictObject({ cursor: cursorSchema })).returns<
  Page<ShiftOffer>
>();

export const requestShift = defineWrite('shifts/request', ofShift).returns<ShiftRequest>();

export const cancelShiftRequest = defineWrite('shifts/cancel', ofShift).returns<ShiftRequest>();
