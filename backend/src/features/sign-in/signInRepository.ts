import { type Database, defineCollection, defineQuery, type Transaction } from '../../server';

/** Ties a person to their account at the provider, from their first sign-in on. */
export interface SignInLink {
  personId: string;
  issuer: string;
  subject: string;
}

const links = defineCollection<SignInLink>('signInLinks');
const bySubject = defineQuery(links, { where: ['issuer', 'subject'] });

export const getLink = (db: Database, personId: string) => db.get(links, personId);
export const findLink = (db: Database, account: Omit<SignInLink, 'personId'>) => db.first(bySubject(account));
export const putLink = (tx: Transaction, link: SignInLink) => tx.put(links, link.personId, link);
export const deleteLink = (tx: Transaction, personId: string) => tx.delete(links, personId);
