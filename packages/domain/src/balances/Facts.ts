import type { Absence } from '../absence';
import type { Instant } from '../calendar';
import type { ScheduleFacts } from '../schedule';
import type { TimeReport } from '../time-report';
import type { Adjustment } from './Adjustment';
import type { Checkpoint, Settlement } from './Settlement';
import type { AbsenceTally } from './vacation/absenceTally';

export type Employment = ScheduleFacts['person'];

/** All that one person's balances follow from. Nothing on or before `start.through` is needed. */
export interface Facts extends ScheduleFacts {
  /** Null starts from `balancesFrom`. */
  start: Checkpoint | null;
  /** The settlements after `start`, oldest first. There are some only after a back-dated change. */
  settled: readonly Settlement[];
  reports: readonly Pick<TimeReport, 'periodStart' | 'periodEnd' | 'status' | 'rows'>[];
  absences: readonly Absence[];
  adjustments: readonly Adjustment[];
  /** This earning year's absence before `balancesFrom`. */
  absentBefore: AbsenceTally;
  /** When the person punched in, if they have not punched out. */
  punchedInAt: Instant | null;
}
