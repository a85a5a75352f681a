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
export async function admit(db: Database, provider: Provider, claims: Claims) {
  const account = { issuer: provider.issuer, subject: claims.sub };
  const [link, matched] = await Promise.all([findLink(db, account), matchPerson(db, provider, claims)]);
  const linked = link && (link.personId === matched?.id ? matched : await getPerson(db, link.personId));
  if (linked?.active) return linked;
  if (!matched?.active) throw signInRefusal('not-employed');

  await db.transaction(async (tx) => {
    const held = await getLink(tx, matched.id);
    if (held?.issuer === account.issuer && held.subject !== account.subject)
      throw signInRefusal('not-employed');
    // Someone who comes back under a new employee number keeps their account.
    if (link) deleteLink(tx, link.personId);
    putLink(tx, { personId: matched.id, ...account });
  });
  return matched;
}
