import type { CalendarDate } from '../calendar';
import type { Holiday } from '../holidays';
import type { Employment } from './Facts';
import type { Line, Totals } from './Line';
import type { Position } from './Position';
import type { FrozenRules } from './Rules';

/** The end of a settled period, from which the ledger can go on without reading anything earlier. */
export interface Checkpoint {
  through: CalendarDate;
  /** The sum of every settled line so far. It never changes. */
  totals: Totals;
  /** The position as now known, so a back-dated change rewrites it. In the last settlement it equals `totals`. */
  closing: Position;
  /** As known when it was settled; a difference from today's is a back-dated change. */
  employment: Employment;
  rules: FrozenRules;
}

/** A period's lines, frozen when its time report was approved. */
export interface Settlement extends Checkpoint {
  lines: Line[];
  /** The period's holidays as they were, since calendars have no dates either. */
  holidays: Holiday[];
}
