import type { Person } from '@hourwell/domain/people';
import { defineCollection } from '../../database/Collection';
import type { Database, Transaction } from '../../database/Database';
import { defineQuery } from '../../database/Query';

const people = defineCollection<Person>('people', [
  (stored) => ({ ...stored, approverId: stored.managerId }),
]);
const everyone = defineQuery(people);
const byActive = defineQuery(people, { where: ['active'] });
const byEmail = defineQuery(people, { where: ['email', 'active'] });

export const getPerson = (db: Database, id: string) => db.get(people, id);
export const getPeople = (db: Database, ids: readonly string[]) => db.getMany(people, [...new Set(ids)]);
export const findActivePersonByEmail = (db: Database, email: string) =>
  db.first(byEmail({ email, active: true }));

/** For imports, exports and scheduled work; a call never reads everyone. */
export const listPeople = (db: Database) => db.list(everyone({}));
export const listActivePeople = (db: Database) => db.list(byActive({ active: true }));

export const putPerson = (tx: Transaction, person: Person) => tx.put(people, person.id, person);
