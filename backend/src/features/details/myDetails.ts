import type { MyDetails } from '@hourwell/api/details';
import { termsOn } from '@hourwell/domain/people';
import type { CallContext } from '../../server';
import { getPerson } from '../people/peopleRepository';

export async function myDetails({ db, caller, today }: CallContext): Promise<MyDetails> {
  const { name, employeeNumber, email, role, hired, left, managerId } = caller;
  const manager = managerId ? await getPerson(db, managerId) : null;
  const terms = termsOn(caller, today);
  const comingTerms = caller.terms.find(({ from }) => from > terms.from) ?? null;
  return {
    name,
    employeeNumber,
    email,
    role,
    hired,
    left,
    managerName: manager?.name ?? null,
    terms,
    comingTerms,
  };
}
