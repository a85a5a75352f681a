import { reportDays } from '@hourwell/domain/time-report';
import { openingValues, storedRow } from '@hourwell/mobile/src/features/time-report/row/rowValues';
import {
  absenceOn,
  dayOf,
  edited,
  emptySheet,
} from '../../packages/domain/src/time-report/timesheet.fixture';

const MONDAY = '2026-09-07';

test('each half of a filled row that an absence splits opens that row', () => {
  const filled = edited(emptySheet('day'), { kind: 'fill', dates: ['2026-09-04', MONDAY] });
  const sheet = { ...filled, absences: [absenceOn(MONDAY, { fromTime: '10:00', toTime: '11:00' })] };
  const whole = { id: filled.report.rows[1].id, start: '08:00', end: '17:00' };
  const opened = dayOf(sheet, MONDAY).rows.map(({ id }) => openingValues(sheet, MONDAY, id, 'new'));
  expect(opened).toMatchObject([whole, whole]);
});

test('a correction that the schedule gave opens as a deviation from its shift, with nothing to delete', () => {
  const [row] = reportDays(emptySheet('discrepancy'))[0].rows;
  const october = emptySheet('discrepancy', { month: '2026-10', approvedThrough: '2026-09-30' });
  const sheet = { ...october, report: { ...october.report, rows: [row] } };
  expect(storedRow(sheet, row.id)).toBeUndefined();
  expect(openingValues(sheet, row.date, row.id, 'new')).toMatchObject({
    id: 'new',
    date: '2026-09-01',
    hours: '8:00',
    replacesShiftId: row.replacesShiftId,
  });
});
