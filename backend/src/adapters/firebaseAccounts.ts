import { instant } from '@hourwell/domain/calendar';
import { type Auth, FirebaseAuthError } from 'firebase-admin/auth';
import type { Accounts } from '../services/Accounts';

const BAD_TOKEN = [
  'argument-error',
  'id-token-expired',
  'id-token-revoked',
  'user-disabled',
  'user-not-found',
];

/**
 * firebase-admin also says `argument-error` when it cannot fetch Google's keys. That is a fault, and
 * must sign nobody out; only the messages about the token itself name it.
 */
const isBadToken = (error: unknown) =>
  error instanceof FirebaseAuthError &&
  BAD_TOKEN.some((code) => error.hasCode(code)) &&
  (!error.hasCode('argument-error') || error.message.includes('ID token'));

export const firebaseAccounts = (auth: Auth): Accounts => ({
  async verify(idToken) {
    try {
      const { uid, auth_time: seconds } = await auth.verifyIdToken(idToken);
      return { uid, signedInAt: instant(seconds * 1000) };
    } catch (error) {
      if (isBadToken(error)) return null;
      throw error;
    }
  },
  customToken: (uid) => auth.createCustomToken(uid),
});
