import { isCorrection, type TimeCode, type TimeReport, type TimeRow } from '@hourwell/domain/time-report';
import type { TimeLine } from './PayrollLines';

export function timeLineOf(
  { date, timeCode, dimensions, minutes }: TimeRow,
  codes: TimeCode[],
  correction: boolean,
): TimeLine {
  const payrollCode = codes.find(({ id }) => id === timeCode)?.payrollCode ?? timeCode;
  return { date, payrollCode, dimensions, minutes, correction };
}

export const timeLinesOf = (report: TimeReport, codes: TimeCode[]) =>
  report.rows.map((row) => timeLineOf(row, codes, isCorrection(row, report)));

/** One line for each date, pay code and choice of dimensions, by date. */
export function sumTimeLines(lines: TimeLine[]): TimeLine[] {
  const sums = new Map<string, TimeLine>();
  for (const line of lines) {
    const key = JSON.stringify([
      line.date,
      line.payrollCode,
      Object.entries(line.dimensions).sort(),
      line.correction,
    ]);
    sums.set(key, { ...line, minutes: line.minutes + (sums.get(key)?.minutes ?? 0) });
  }
  return [...sums]
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .flatMap(([, line]) => (line.minutes === 0 ? [] : [line]));
}
