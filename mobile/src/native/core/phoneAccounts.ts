import type { FirebaseApp } from 'firebase/app';
import { getReactNativePersistence, initializeAuth } from 'firebase/auth';
import type { Accounts, KeyValueStore } from '../../services/core';
import { firebaseAccounts } from '../../services/firebaseAccounts';

/** A sign-in that outlasts a restart. */
export function phoneAccounts(app: FirebaseApp, storage: KeyValueStore): Accounts {
  const persistence = getReactNativePersistence({
    getItem: (key) => storage.getItem(key),
    // Firebase stores the account anew at each launch, and signs out if it cannot. The stored one still works.
    setItem: (key, value) => storage.setItem(key, value).catch(() => undefined),
    removeItem: (key) => storage.removeItem(key),
  });
  return firebaseAccounts(initializeAuth(app, { persistence }));
}
