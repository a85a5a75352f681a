import { addDays, addMonths, type CalendarDate, monthAround, weekAround } from '@hourwell/domain/calendar';
import { nthShiftId, shiftMinutes } from '@hourwell/domain/schedule';
import { reportTime } from '../testing/reportTime';
import { afterEachWeek, scatter } from './afterEachWeek';
import type { DemoFeature, DemoStory } from './DemoFeature';
import { demoPeople } from './demoPeople';

const timeCodes = [
  { id: 'ordinary', name: { en: 'Ordinary time', sv: 'Ordinarie tid' }, payrollCode: '110' },
  {
    id: 'overtime-time',
    name: { en: 'Overtime as time', sv: 'Övertid i tid' },
    countsAsOvertime: true,
    compFactor: 1.5,
    payrollCode: '311',
  },
  {
    id: 'qualified-time',
    name: { en: 'Qualified overtime', sv: 'Kvalificerad övertid' },
    countsAsOvertime: true,
    compFactor: 2,
    payrollCode: '312',
  },
  {
    id: 'overtime-paid',
    name: { en: 'Paid overtime', sv: 'Betald övertid' },
    countsAsOvertime: true,
    payrollCode: '321',
  },
  { id: 'travel', name: { en: 'Travel time', sv: 'Restid' }, payrollCode: '410' },
];

/** Bo splits each day between two projects in the grid. */
function gridOfBo(story: DemoStory) {
  afterEachWeek(story, 'bo', async (shifts) => {
    for (const shift of shifts) {
      const { date } = shift;
      const total = shiftMinutes(shift) + ([0, 0, 30, 0, -30, 0, 30][scatter(date, 3, 7)] ?? 0);
      const second = Math.min(total, [0, 120, 180, 0, 240][scatter(date, 4, 5)] ?? 0);
      for (const [project, minutes] of [
        ['P-100', total - second],
        ['P-200', second],
      ] as const)
        if (minutes > 0)
          await reportTime(story.org, 'bo', date).edit({
            kind: 'cell',
            date,
            dimensions: { project },
            minutes,
          });
    }
  });
}

function overtime({ org, at, start, today }: DemoStory) {
  type Rest = Parameters<ReturnType<typeof reportTime>['addRow']>;
  const reports = (person: string, date: CalendarDate, time: Rest[1], more: Rest[2]) =>
    at(date, '21:00', () => reportTime(org, person, date).addRow(date, time, more));

  for (let monday = addDays(weekAround(today).from, -7); monday >= start; monday = addDays(monday, -28)) {
    reports(
      'anna',
      addDays(monday, 1),
      { start: '18:00', end: '20:00' },
      {
        timeCode: 'overtime-time',
        dimensions: { project: 'P-200' },
        comment: 'Switchover at the substation',
      },
    );
    reports(
      'cia',
      addDays(monday, 5),
      { start: '09:00', end: '12:00' },
      {
        timeCode: 'qualified-time',
        dimensions: { project: 'P-400' },
        comment: 'Called out for a battery alarm',
      },
    );
  }
}

/** Cia leaves early or stays late once a week, and has lately tried punching. */
function daysOfCia(story: DemoStory) {
  afterEachWeek(story, 'cia', async ([first, second]) => {
    if (!first || first.end !== '17:00') return;
    const { date } = first;
    const report = reportTime(story.org, 'cia', date);
    const [end, comment] = scatter(date, 5, 2)
      ? ['15:30', 'Picked up the children']
      : ['18:45', 'Finished the tender'];
    await report.addRow(
      date,
      { start: '08:00', end, breakMinutes: 60 },
      { replacesShiftId: nthShiftId(date, 0), comment },
    );
    if (second && date >= addDays(story.today, -7))
      await report.punch(`${second.date} 07:35`, `${second.date} 17:20`);
  });
}

/** Everyone submits on the first of the month and is approved the day after. Rolf's latest still waits. */
function monthEnds({ org, at, start, today }: DemoStory) {
  for (let month = start; month < monthAround(today).from; month = addMonths(month, 1)) {
    const next = addMonths(month, 1);
    for (const [person, sketch] of Object.entries(demoPeople)) {
      const report = reportTime(org, person, month);
      at(next, '09:00', report.submit);
      if (person !== 'rolf' || next < monthAround(today).from)
        at(addDays(next, 1), '11:00', () =>
          report.decide('approved', '', 'manager' in sketch ? sketch.manager : 'maria'),
        );
    }
  }
}

export const timeReportDemo: DemoFeature = {
  settings: { timeReport: { timeCodes } },
  story: (story) => [gridOfBo, daysOfCia, overtime, monthEnds].forEach((tell) => tell(story)),
};
