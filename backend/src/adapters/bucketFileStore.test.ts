import { generateKeyPairSync } from 'node:crypto';
import { cert, initializeApp } from 'firebase-admin/app';
import { getStorage } from 'firebase-admin/storage';
import { expect, test, vi } from 'vitest';
import { filesUnder } from '../services/FileStore';
import { bucketFileStore } from './bucketFileStore';

vi.stubEnv('METADATA_SERVER_DETECTION', 'none');

// With a private key at hand, the Storage library signs without any request.
test('a signed URL names one file in the organisation’s folder, and lasts the minutes asked for', async () => {
  const privateKey = generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey.export({
    type: 'pkcs8',
    format: 'pem',
  });
  const app = initializeApp({
    credential: cert({ projectId: 'demo', clientEmail: 'functions@demo.example', privateKey }),
    storageBucket: 'demo-bucket',
  });
  const files = filesUnder(
    bucketFileStore(() => getStorage(app).bucket()),
    'organisations/acme',
  );

  const { protocol, pathname, searchParams } = new URL(await files.signedUrl('payslips/anna/1.pdf', 5));
  expect([protocol, pathname]).toEqual(['https:', '/demo-bucket/organisations/acme/payslips/anna/1.pdf']);
  expect(Number(searchParams.get('X-Goog-Expires'))).toBeCloseTo(300, -1);
  expect(searchParams.get('X-Goog-Signature')).toMatch(/^[0-9a-f]{512}$/);
});
