import { commonRefusal } from '@hourwell/domain/refusal';
import type { Task } from '@hourwell/domain/tasks';
import type { Database } from '../../server';
import { getPerson } from '../people/peopleRepository';

export async function employeeOf(db: Database, { employeeId }: Task) {
  const employee = await getPerson(db, employeeId);
  if (!employee) throw commonRefusal('not-found');
  return employee;
}
