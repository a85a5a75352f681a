import { FirebaseAuthError } from 'firebase-admin/auth';
import { expect, test } from 'vitest';
import { firebaseAccounts } from './firebaseAccounts';

const failingWith = (code, message) =>
  firebaseAccounts({ verifyIdToken: () => Promise.reject(new FirebaseAuthError({ code, message })) }).verify(
    'token',
  );

test('a renewed token still tells when its owner signed in', async () => {
  const verifyIdToken = async () => ({ uid: 'acme:42', auth_time: 1_000, iat: 9_000 });
  expect(await firebaseAccounts({ verifyIdToken }).verify('token')).toEqual({
    uid: 'acme:42',
    signedInAt: 1_000_000,
  });
});

test('an expired or forged token is nobody’s', async () => {
  expect(await failingWith('id-token-expired', 'Firebase ID token has expired.')).toBeNull();
  expect(await failingWith('argument-error', 'Firebase ID token has invalid signature.')).toBeNull();
});

test('failing to fetch Google’s keys is a fault, and signs nobody out', async () => {
  await expect(
    failingWith('argument-error', 'Error fetching public keys for Google certs: 503'),
  ).rejects.toThrow('public keys');
});
