import { mayApprove, type Person } from '@hourwell/domain/people';
import { defineImport, type ImportContext, refuseRepeats } from '../../server';
import { getProvider } from '../organisation/organisationRepository';
import { checkReportedTime } from './checkReportedTime';
import { peopleColumns, type PersonRow } from './peopleColumns';
import { putPerson } from './peopleRepository';
import { personFromRow } from './personFromRow';
import { personIdOf } from './personIdOf';

const SAME_ON_EVERY_ROW = [
  'name',
  'email',
  'role',
  'manager',
  'active',
  'hired',
  'left',
  'balancesFrom',
] as const;

/** A person has one row for each of their terms. Returns each person's first row. */
function readPeople(ctx: ImportContext, rows: PersonRow[]) {
  const idOf = (row: PersonRow) => personIdOf(row.employeeNumber);
  const withDatedTerms = new Set(rows.filter((row) => row.termsFrom).map(idOf));
  // Beside a dated row, an undated one is the terms that came first.
  const dated = rows.map((row) =>
    !row.termsFrom && withDatedTerms.has(idOf(row))
      ? { ...row, termsFrom: ctx.people.get(idOf(row))?.terms[0].from ?? row.hired }
      : row,
  );

  const firstRows = new Map<string, PersonRow>();
  for (const row of refuseRepeats(dated, 'employeeNumber', (each) => `${idOf(each)} ${each.termsFrom}`)) {
    const first = firstRows.get(idOf(row)) ?? row;
    firstRows.set(idOf(row), first);
    for (const name of SAME_ON_EVERY_ROW)
      if (row[name] !== first[name])
        row.error(name, `Differs from row ${first.rowNumber}, which has the same employee number`);
    ctx.people.set(idOf(row), personFromRow(ctx, row, ctx.people.get(idOf(row))));
  }
  return firstRows;
}

function assignStaff(people: Map<string, Person>) {
  for (const person of people.values()) people.set(person.id, { ...person, managerOf: [] });
  for (const id of [...people.keys()].sort()) people.get(people.get(id)?.managerId ?? '')?.managerOf.push(id);
  for (const person of people.values()) {
    const manager = people.get(person.managerId ?? '');
    person.approverId = manager && mayApprove(manager, person.id) ? manager.id : null;
  }
}

function checkManager(people: Map<string, Person>, rows: Map<string, PersonRow>, person: Person) {
  const row = rows.get(person.id);
  const manager = people.get(person.managerId ?? '');
  if (person.managerId === person.id) row?.error('manager', 'Nobody can be their own manager');
  else if (person.managerId && !manager)
    row?.error('manager', `“${row.manager}” is not a known employee number`);
  else if (person.active && !manager) row?.warn('manager', `${person.name} has no approver`);
  else if (person.active && manager && !person.approverId) {
    const message = `${person.name} has no approver, since ${manager.name} is not an active admin`;
    if (row) row.warn('manager', message);
    else rows.get(manager.id)?.warn(manager.active ? 'role' : 'active', message);
  }
}

export const peopleImport = defineImport({
  kind: 'people',
  columns: peopleColumns,
  async apply(ctx, allRows) {
    const before = new Map(ctx.people);
    const rows = readPeople(ctx, allRows);
    await Promise.all(
      [...rows].map(([id, row]) => checkReportedTime(ctx, row, before.get(id), ctx.people.get(id))),
    );
    assignStaff(ctx.people);

    const needsEmail = (await getProvider(ctx.db))?.match?.to !== 'employeeNumber';
    const byEmail = new Map<string, Person>();
    for (const person of ctx.people.values()) {
      putPerson(ctx.db, person);
      checkManager(ctx.people, rows, person);
      if (!person.active) continue;

      const row = rows.get(person.id);
      const namesake = person.email && byEmail.get(person.email);
      if (namesake)
        (row ?? rows.get(namesake.id))?.error(
          'email',
          `${namesake.name} and ${person.name} have the same address`,
        );
      if (person.email) byEmail.set(person.email, person);
      else if (needsEmail) row?.warn('email', `${person.name} cannot sign in without an address`);
      if (person.left && person.left < ctx.today)
        row?.warn('active', `${person.name} has left, but can still sign in`);
    }
  },
});
