import type { CalendarDate } from '../calendar';
import type { Money } from '../money';
import { defineRefusals } from '../refusal';

export interface Payslip {
  /** Unique among one person's payslips. Ids sort by pay date. */
  id: string;
  payDate: CalendarDate;
  net: Money;
  /** Changes when payroll replaces the PDF. */
  revision: string;
}

/** `run` tells apart payslips of the same pay date. */
export const payslipIdOf = (payDate: CalendarDate, run: number) => `${payDate}_${run}`;

export const payslipRefusal = defineRefusals('payslips', ['not-on-device', 'unreadable']);
