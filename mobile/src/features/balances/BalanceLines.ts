import type { BalanceKind, BalanceSummary, Line } from '@hourwell/domain/balances';

/** One balance with the lines that have been loaded. Vacation's include those of its unpaid days. */
export interface BalanceLines {
  balance: BalanceKind;
  summary: BalanceSummary;
  /** What has happened, newest first. */
  lines: readonly Line[];
  /** What is to come, soonest first. */
  forecast: readonly Line[];
}
