import type { CsvRow, PersonSketch } from './TestOrganisation';

const WEEKDAYS = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday'];
const OFFICE_WEEK = Array<string>(5).fill('08:00-17:00 60');

/** One employee in each reporting mode and a rostered one, all under Maria. Olof manages only her. */
export const usualPeople: Record<string, PersonSketch> = {
  anna: { name: 'Anna Lindqvist' },
  bo: { name: 'Bo Ekström', reportingMode: 'period' },
  cia: { name: 'Cia Åkesson', reportingMode: 'discrepancy' },
  rolf: { name: 'Rolf Haddad', week: [] },
  maria: { name: 'Maria Sjöberg', role: 'admin', manager: 'olof' },
  olof: { name: 'Olof Nyberg', role: 'admin' },
};

export const usualEmail = (company: string, key: string) => `${key}@${company}.example`.toLowerCase();

/** The rows of people.csv for the person with this key. */
export function peopleRows(company: string, people: Record<string, PersonSketch>, key: string): CsvRow[] {
  const numberOf = (other: string) => people[other]?.employeeNumber ?? other;
  const { laterTerms = [], manager = 'maria', hired = '2015-01-01', ...person } = people[key] ?? {};

  return [{ from: hired }, ...laterTerms].map((change) => {
    const { from, week = OFFICE_WEEK, ...cells } = { ...person, ...change };
    return {
      name: key,
      email: usualEmail(company, key),
      role: 'employee',
      active: true,
      left: null,
      reportingMode: 'day',
      ...(week.length === 0 && { daysPerWeek: 5, hoursPerWeek: 40 }),
      ...cells,
      ...Object.fromEntries(WEEKDAYS.map((weekday, index) => [weekday, week[index]])),
      employeeNumber: numberOf(key),
      manager: manager && numberOf(manager),
      hired,
      termsFrom: from,
    };
  });
}
