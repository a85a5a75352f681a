import { punchSchema, type PunchState } from '@hourwell/domain/punch';
import type { RefusalData } from '@hourwell/domain/refusal';
import { z } from 'zod';
import { defineWrite } from '../Call';

const MAX_PUNCHES_PER_SYNC = 100;

export interface PunchAnswer {
  id: string;
  /** Null when the punch is stored, now or by an earlier call. A refused punch is not stored. */
  refusal: RefusalData | null;
}

export interface PunchSync {
  /** In the order of the punches. */
  answers: PunchAnswer[];
  state: PunchState;
}

/** Takes queued punches, oldest first. A refused one does not stop those after it. */
export const syncPunches = defineWrite(
  'punch/sync',
  z.strictObject({ punches: z.array(punchSchema).min(1).max(MAX_PUNCHES_PER_SYNC) }),
).returns<PunchSync>();
