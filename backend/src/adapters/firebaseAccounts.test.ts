import { FirebaseAuthError } from 'firebase-admin/auth';
import { expect, test } from 'vitest';
import { firebaseAccounts } from './firebaseAccounts';

const failingWith = (code, message) =>
  firebaseAccounts({ verifyIdToken: () => Promise.reject(new FirebaseAuthError({ code, message })) }).uidOf(
    'token',
  );

test('an expired or forged token is nobody’s', async () => {
  expect(await failingWith('id-token-expired', 'Firebase ID token has expired.')).toBeNull();
  expect(await failingWith('argument-error', 'Firebase ID token has invalid signature.')).toBeNull();
});

test('failing to fetch Google’s keys is a fault, and signs nobody out', async () => {
  await expect(
    failingWith('argument-error', 'Error fetching public keys for Google certs: 503'),
  ).rejects.toThrow('public keys');
});
