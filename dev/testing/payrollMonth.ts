import { requestAbsenceChange } from '@hourwell/api/absence';
import { batchFiles } from '@hourwell/backend/features/payroll/batchFiles';
import { createBatch } from '@hourwell/backend/features/payroll/createBatch';
import { listParts } from '@hourwell/backend/features/payroll/payrollRepository';
import { requireBatch } from '@hourwell/backend/features/payroll/requireBatch';
import { calendarDate } from '@hourwell/domain/calendar';
import Papa from 'papaparse';
import { applyFor } from './applyFor';
import { createOrganisation } from './createOrganisation';
import { decide } from './decide';
import { reportTime } from './reportTime';
import type { OrganisationSketch, TestOrganisation } from './TestOrganisation';

/** February 2027 has 20 weekdays and no holiday: 160 hours. */
export const FEBRUARY = '2027-02-01';

export const setUp = (people: OrganisationSketch['people'] = {}) =>
  createOrganisation({
    now: `${FEBRUARY} 07:00`,
    people,
    settings: {
      dimensionKinds: [{ id: 'project', name: 'Project' }],
      timeReport: {
        timeCodes: [
          { id: 'ordinary', name: 'Ordinary', payrollCode: '100' },
          { id: 'overtime', name: 'Overtime', payrollCode: '310', countsAsOvertime: true, compFactor: 1.5 },
        ],
      },
      trips: { mileageRates: [{ vehicle: 'private_car', from: '2027-01-01', perKm: 2.5 }] },
      claims: { categories: [{ id: 'parking', name: 'Parking', receiptFree: true }] },
    },
    files: {
      'dimensions.csv': 'Kind;Code;Name\nProject;P-100;Solar park',
      'opening-balances.csv': [{ person: 'anna', balance: 'vacation', amount: 20 }],
    },
  });

export async function filesOf(org: TestOrganisation, number: number, separator?: ';') {
  const { db } = await org.context('maria');
  const files = batchFiles(await requireBatch(db, number), await listParts(db, number), separator);
  return Object.fromEntries(files.map(({ name, text }) => [name.replace('.csv', ''), text]));
}

/** Makes the next batch. `lines('time', 'anna')` gives her rows of that file, without number and name. */
export async function exportBatch(org: TestOrganisation, period = FEBRUARY) {
  const { number } = await createBatch(await org.context('maria'), calendarDate(period));
  const files = await filesOf(org, number);
  function textOf(file: string) {
    if (!files[file]) throw new Error(`A batch has no ${file}.csv`);
    return files[file].trim();
  }
  const rows = (file: string, person?: string) =>
    Papa.parse<string[]>(textOf(file))
      .data.slice(1)
      .filter(([who]) => !person || who === person);
  return {
    number,
    files,
    lines: (file: string, person?: string) => rows(file, person).map((cells) => cells.slice(2).join()),
    hours: (person: string, code: string) =>
      rows('time', person).reduce((sum, cells) => sum + (cells[3] === code ? Number(cells[5]) : 0), 0),
  };
}

export async function approvedAbsence(
  org: TestOrganisation,
  person: string,
  from: string,
  to: string,
  more?: Parameters<typeof applyFor>[3],
) {
  const { id } = await applyFor(org.as(person), from, to, more);
  await decide(org.as('maria'), 'approve_absence', id);
  return id;
}

export async function approvedChange(
  org: TestOrganisation,
  person: string,
  absenceId: string,
  kind: 'cancel' | 'sick',
  date: string,
) {
  await org
    .as(person)
    .call(requestAbsenceChange, { absenceId, id: `change-${date}`, kind, from: date, to: date });
  await decide(org.as('maria'), 'approve_absence', absenceId);
}

export async function approvedReport(org: TestOrganisation, person: string, month = FEBRUARY) {
  const report = reportTime(org, person, month);
  if (person !== 'cia') await report.fill();
  await report.submit();
  await report.decide();
}
