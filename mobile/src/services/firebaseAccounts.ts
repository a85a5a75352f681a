import { type Auth, onIdTokenChanged, signInWithCustomToken, signOut } from 'firebase/auth';
import type { Accounts } from './core';

/** With these codes Firebase says that the sign-in is over. Any other failure may pass. */
const ENDED = [
  'auth/user-token-expired',
  'auth/user-disabled',
  'auth/user-not-found',
  'auth/invalid-user-token',
  'auth/invalid-refresh-token',
];

export function firebaseAccounts(auth: Auth): Accounts {
  const userOf = (accountId: string) => (auth.currentUser?.uid === accountId ? auth.currentUser : null);
  return {
    onChange: (listener) => onIdTokenChanged(auth, (user) => listener(user?.uid ?? null)),
    async signIn(customToken) {
      await signInWithCustomToken(auth, customToken);
    },
    async signOut(accountId) {
      await auth.authStateReady();
      if (userOf(accountId)) await signOut(auth);
    },
    async idToken(accountId, renew) {
      await auth.authStateReady();
      const user = userOf(accountId);
      return (
        user &&
        user.getIdToken(renew).catch((error) => (ENDED.includes(error?.code) ? null : Promise.reject(error)))
      );
    },
  };
}
