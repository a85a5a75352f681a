import type { Context } from '../../server';
import { OperatorError } from '../../server/OperatorError';
import { getPerson } from '../people/peopleRepository';
import { personIdOf } from '../people/personIdOf';
import { deleteLink } from './signInRepository';

/** For someone who got a new account at the provider: their next sign-in counts as the first. */
export async function resetSignIn({ db }: Context, employeeNumber: string) {
  const person = employeeNumber.trim() && (await getPerson(db, personIdOf(employeeNumber)));
  if (!person) throw new OperatorError(`Nobody has the employee number “${employeeNumber}”.`);
  await db.transaction((tx) => deleteLink(tx, person.id));
  return person;
}
