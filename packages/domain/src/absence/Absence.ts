import type { CalendarDate, ClockTime, DateRange, Instant } from '../calendar';
import type { AbsenceType } from './settings';

/** One stretch on the organisation's wall clock. An end without a time takes in that date's whole shifts. */
export interface AbsenceSpan extends DateRange {
  fromTime: ClockTime | null;
  toTime: ClockTime | null;
}

/** A span, less the dates that have since been taken out of it. */
export interface AbsenceExtent extends AbsenceSpan {
  cancelledDates: CalendarDate[];
}

/** A request to take dates out of an approved absence: to work them, or because they were sick days. */
export interface AbsenceChange extends DateRange {
  id: string;
  kind: 'cancel' | 'sick';
  comment: string;
  status: 'pending' | 'approved' | 'rejected' | 'withdrawn';
  requestedAt: Instant;
  decisionComment: string | null;
}

/** `cancelled` is an approved absence with no date left. */
export type AbsenceStatus = 'pending' | 'approved' | 'rejected' | 'withdrawn' | 'cancelled';

export interface Absence extends AbsenceExtent {
  id: string;
  userId: string;
  /** The type as it stood when applied for, so that editing the settings never alters past absence. */
  type: AbsenceType;
  comment: string;
  status: AbsenceStatus;
  /** The employee agreed that vacation beyond the paid days is unpaid. */
  acceptsUnpaid: boolean;
  /** Oldest first. Only the last can be pending, and it alters nothing until approved. */
  changes: AbsenceChange[];
  /** For sickness reported from another absence: that absence. */
  replacesId: string | null;
  createdAt: Instant;
  decidedBy: { id: string; name: string } | null;
  decidedAt: Instant | null;
  decisionComment: string | null;
}

/** Pending and approved applications hold their dates; the others count for nothing. */
export const holdsDates = ({ status }: Pick<Absence, 'status'>) =>
  status === 'pending' || status === 'approved';

export const pendingChange = ({ changes }: Pick<Absence, 'changes'>) =>
  changes.find(({ status }) => status === 'pending') ?? null;

/** The application, or a change to it, waits for a decision. */
export const isWaiting = (absence: Absence) =>
  absence.status === 'pending' || pendingChange(absence) !== null;
