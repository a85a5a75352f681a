import type { Instant } from '@hourwell/domain/calendar';

/** What the server needs of Firebase Authentication. */
export interface Accounts {
  /** Null for a token that is expired, forged or malformed. */
  verify(idToken: string): Promise<{ uid: string; signedInAt: Instant } | null>;
  customToken(uid: string): Promise<string>;
}

export interface Identity {
  organisationId: string;
  personId: string;
}

export const uidFor = ({ organisationId, personId }: Identity) => `${organisationId}:${personId}`;

/** Firebase never makes a uid with a colon, so an account that `exchangeToken` did not make is nobody. */
export function identityOf(uid: string): Identity | null {
  const [organisationId, personId] = uid.split(':');
  return organisationId && personId ? { organisationId, personId } : null;
}
