import type { Minutes } from '../minutes';

export interface VacationPolicy {
  /** Off: no days are kept here, and vacation is never refused for want of them. */
  enabled: boolean;
  /** The leave year's first day, `MM-DD`. */
  yearStart: string;
  /** For a five-day week. */
  annualDays: number;
  /** The year in which a leave year's days are earned. */
  earning: 'previous' | 'same';
  proRata: 'calendarDays' | 'germanTwelfths';
  /** Whether absence that earns no vacation lowers the grant. */
  deductAbsence: boolean;
  rounding: 'up' | 'upFromHalf' | 'none';
  counting: 'net' | 'gross' | 'hours';
  partDays: boolean;
  /** How many of a year's days may be saved at its end. */
  carryMax: 'all' | number | { grantedAbove: number };
  /** How long saved days last after their leave year. */
  carryMonths: number;
  spendOrder: 'currentFirst' | 'oldestFirst';
  /** Zero, or below it where vacation may be taken in advance. */
  floor: number;
  /** Unpaid days fill a smaller grant up to this many. */
  unpaidTopUp: number;
}

export interface FlexPolicy {
  enabled: boolean;
  max: Minutes | null;
  min: Minutes | null;
  /** What becomes of flex above `max` when a period ends. */
  overflow: 'warn' | 'comp' | 'payroll' | 'forfeit';
}

export interface Policy {
  vacation: VacationPolicy;
  flex: FlexPolicy;
  comp: { max: Minutes | null; floor: Minutes };
  overtime: { monthLimit: Minutes | null; yearLimit: Minutes | null };
}
