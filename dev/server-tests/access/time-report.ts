import { editTimeReport, getTimeReport, submitTimeReport } from '@hourwell/api/time-report';
import { reportTime } from '../../testing/reportTime';
import type { TestOrganisation } from '../../testing/TestOrganisation';
import { type AccessCase, accessCase, PRIVATE } from './AccessCase';

async function reportOfAnna(org: TestOrganisation) {
  const { periodStart } = await reportTime(org, 'anna').addRow(
    org.today(),
    { minutes: 480 },
    { id: 'row', comment: PRIVATE },
  );
  return { periodStart };
}

export const timeReportAccess: AccessCase[] = [
  accessCase(getTimeReport, { others: 'own-data', prepare: reportOfAnna }),
  accessCase(submitTimeReport, { others: 'own-data', prepare: reportOfAnna }),
  accessCase(editTimeReport, {
    others: 'own-data',
    async prepare(org) {
      const time = { start: '08:00', end: '16:30', breakMinutes: 30 };
      const row = {
        id: 'row',
        date: org.today(),
        time,
        timeCode: 'ordinary',
        dimensions: {},
        comment: '',
        replacesShiftId: null,
      };
      return { ...(await reportOfAnna(org)), id: 'edit', edit: { kind: 'row' as const, row } };
    },
  }),
];
