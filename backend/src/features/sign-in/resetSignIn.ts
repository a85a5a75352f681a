import type { Context } from '../../server';
import { OperatorError } from '../../server/OperatorError';
import { getPerson, putPerson } from '../people/peopleRepository';
import { personIdOf } from '../people/personIdOf';
import { deleteLink } from './signInRepository';

/** Signs a person out on every phone. Their next sign-in counts as the first, so it can be with a new account. */
export const resetSignIn = ({ db, now }: Context, employeeNumber: string) =>
  db.transaction(async (tx) => {
    const person = employeeNumber.trim() && (await getPerson(tx, personIdOf(employeeNumber)));
    if (!person) throw new OperatorError(`Nobody has the employee number “${employeeNumber}”.`);
    deleteLink(tx, person.id);
    putPerson(tx, { ...person, signInResetAt: now });
    return person;
  });
