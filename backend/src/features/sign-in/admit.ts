import { type Provider, signInRefusal } from '@hourwell/domain/organisation';
import type { Database } from '../../server';
import { findActivePersonByEmail, getPerson } from '../people/peopleRepository';
import { personIdOf } from '../people/personIdOf';
import { deleteLink, findLink, getLink, putLink } from './signInRepository';

type Claims = { sub: string } & Record<string, unknown>;

function matchPerson(db: Database, { match }: Provider, claims: Claims) {
  // Some providers send the flag as text.
  if (!match && String(claims.email_verified) !== 'true') return null;
  const claim = claims[match?.claim ?? 'email'];
  const value = typeof claim === 'string' || typeof claim === 'number' ? String(claim).trim() : '';
  if (!value) return null;
  return match?.to === 'employeeNumber'
    ? getPerson(db, personIdOf(value))
    : findActivePersonByEmail(db, value.toLowerCase());
}

/**
 * The active person behind an account at the provider. Once they have signed in, only that account is
 * theirs, so whoever inherits their e-mail address does not inherit their payslips.
 */
export const admit = (db: Database, provider: Provider, claims: Claims) =>
  db.transaction(async (tx) => {
    const { issuer } = provider;
    const link = await findLink(tx, issuer, claims.sub);
    const linked = link && (await getPerson(tx, link.personId));
    if (linked?.active) return linked;

    const person = await matchPerson(tx, provider, claims);
    if (!person?.active || (await getLink(tx, person.id))?.issuer === issuer)
      throw signInRefusal('not-employed');
    // Someone who comes back under a new employee number keeps their account.
    if (link) deleteLink(tx, link.personId);
    putLink(tx, { personId: person.id, issuer, subject: claims.sub });
    return person;
  });
