import { isDeepStrictEqual } from 'node:util';
import { laterDate } from '@hourwell/domain/calendar';
import { type Organisation, periodAround } from '@hourwell/domain/organisation';
import { type Person, type TermsHistory, termsOn } from '@hourwell/domain/people';
import type { Context } from '../../server';
import type { PersonRow } from './peopleColumns';
import { personIdOf } from './personIdOf';
import { termsFromRow } from './termsFromRow';

function termsWith(row: PersonRow, known: Person | undefined, organisation: Organisation): TermsHistory {
  if (!known) return [termsFromRow(row, row.termsFrom ?? row.hired, undefined, organisation)];

  const inForce = row.termsFrom ? termsOn(known, row.termsFrom) : (known.terms.at(-1) ?? known.terms[0]);
  const terms = termsFromRow(row, row.termsFrom ?? inForce.from, inForce, organisation);
  if (isDeepStrictEqual(terms, inForce)) return known.terms;

  // Without a date, new terms would rewrite the past.
  if (!row.termsFrom)
    row.error('termsFrom', 'The terms differ from the latest ones; give the date from which they hold');
  else if (terms.from === inForce.from)
    row.warn('termsFrom', `Replaces the terms that held from ${terms.from}`);
  const history: TermsHistory = [terms, ...known.terms.filter(({ from }) => from !== terms.from)];
  return history.sort((a, b) => a.from.localeCompare(b.from));
}

/** What the file has no column for stays as it is. */
export function personFromRow(
  { organisation, today }: Context,
  row: PersonRow,
  known: Person | undefined,
): Person {
  const balancesFrom =
    row.balancesFrom ?? known?.balancesFrom ?? periodAround(today, organisation.periods).from;
  const person: Person = {
    id: personIdOf(row.employeeNumber),
    // Payroll knows them by the longer spelling, whose zeros Excel may since have dropped.
    employeeNumber:
      known && known.employeeNumber.length > row.employeeNumber.length
        ? known.employeeNumber
        : row.employeeNumber,
    name: row.name,
    email: row.has('email') ? row.email : (known?.email ?? null),
    role: (row.has('role') ? row.role : known?.role) ?? 'employee',
    managerId: row.has('manager') ? row.manager && personIdOf(row.manager) : (known?.managerId ?? null),
    approverId: known?.approverId ?? null,
    managerOf: known?.managerOf ?? [],
    active: row.active ?? known?.active ?? true,
    signInResetAt: known?.signInResetAt ?? null,
    hired: row.hired,
    left: row.has('left') ? row.left : (known?.left ?? null),
    balancesFrom: laterDate(balancesFrom, row.hired),
    terms: termsWith(row, known, organisation),
  };
  if (person.left && person.left < person.hired) row.error('left', 'This is before the date of hire');
  // A number that is used again would give one person another's payslips and sign-in.
  if (known && known.name !== person.name && known.hired !== person.hired)
    row.error(
      'employeeNumber',
      `This number belongs to ${known.name}. Give a new person a new number; for the same person, change the name and the date of hire in separate imports`,
    );
  return person;
}
