import { addDays, addMonths, type CalendarDate, isoWeekday, monthOf } from '@hourwell/domain/calendar';
import { money, sumMoney } from '@hourwell/domain/money';
import type { CsvRow, ImportFiles } from '../testing/TestOrganisation';
import type { DemoFeature } from './DemoFeature';
import { demoPeople } from './demoPeople';
import { payslipPdf, type PayslipSheet } from './payslipPdf';

/** Olof's payslips are not loaded, which shows the empty list. */
const SALARIES = { anna: 38_400, bo: 41_200, cia: 44_750, rolf: 33_900, maria: 52_300 };

const kronor = (amount: number) => money(Math.round(amount) * 100, 'SEK');

/** The 25th, or the Friday before it. */
function payDayOf(firstOfMonth: CalendarDate) {
  const date = addDays(firstOfMonth, 24);
  return addDays(date, -Math.max(0, isoWeekday(date) - 5));
}

function payLines(salary: number, payDate: CalendarDate): PayslipSheet['lines'] {
  const onCall = 640 * (1 + (monthOf(payDate) % 4));
  return [
    ['Monthly salary', kronor(salary)],
    ['On-call allowance', kronor(onCall)],
    ['Preliminary tax', kronor(-0.24 * (salary + onCall))],
  ];
}

async function payslipFiles(payDates: CalendarDate[]): Promise<ImportFiles> {
  const files: ImportFiles = {};
  const rows: CsvRow[] = [];
  for (const payDate of payDates) {
    for (const [key, salary] of Object.entries(SALARIES)) {
      const { name, employeeNumber } = demoPeople[key as keyof typeof SALARIES];
      const lines = payLines(salary, payDate);
      const net = sumMoney(
        lines.map(([, amount]) => amount),
        'SEK',
      );
      const file = `${employeeNumber}-${payDate}.pdf`;
      files[file] = await payslipPdf({ name, employeeNumber, payDate, lines, net });
      rows.push({ employeeNumber, payDate, net: net.minor / 100, currency: net.currency, file });
    }
  }
  return { ...files, 'payslips.csv': rows };
}

export const payslipsDemo: DemoFeature = {
  files: ({ start }) => payslipFiles([-3, -2, -1].map((months) => payDayOf(addMonths(start, months)))),
  story({ org, start, at }) {
    for (const months of [0, 1, 2, 3]) {
      const payDate = payDayOf(addMonths(start, months));
      at(addDays(payDate, -2), '09:00', async () => org.import({ files: await payslipFiles([payDate]) }));
    }
  },
};
