import type { Person } from '@hourwell/domain/people';
import { chunk } from 'es-toolkit';

const PEOPLE_AT_ONCE = 100;

/** Hands over each person's rows together, for many people at a time so that their reads share round trips. */
export async function forEachPerson<Row extends { person: Person }>(
  rows: readonly Row[],
  work: (person: Person, rows: Row[]) => Promise<void>,
) {
  const byPerson = new Map<Person, Row[]>(rows.map(({ person }) => [person, []]));
  for (const row of rows) byPerson.get(row.person)?.push(row);
  for (const some of chunk([...byPerson], PEOPLE_AT_ONCE))
    await Promise.all(some.map((entry) => work(...entry)));
}
