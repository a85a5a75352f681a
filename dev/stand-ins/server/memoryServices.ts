import { inboxPushService } from '@hourwell/backend/features/notifications/inboxPushService';
import type { ServerServices } from '@hourwell/backend/services/ServerServices';
import { instant } from '@hourwell/domain/calendar';
import { signInRefusal } from '@hourwell/domain/organisation';
import { MemoryDocuments } from './MemoryDocuments';

/** A server that needs nothing running. It has no provider, so nobody can sign in through it. */
export function memoryServices(): ServerServices & { documents: MemoryDocuments } {
  const files = new Map<string, Uint8Array>();
  return {
    documents: new MemoryDocuments(),
    files: {
      put: async (path, bytes) => void files.set(path, bytes),
      get: async (path) => files.get(path) ?? null,
      delete: async (path) => void files.delete(path),
      signedUrl: async (path) => `data:;base64,${Buffer.from(files.get(path) ?? []).toString('base64')}`,
    },
    accounts: {
      verify: async (uid) => ({ uid, signedInAt: instant(Date.now()) }),
      customToken: async (uid) => uid,
    },
    identityProviders: {
      endpointsOf: async ({ issuer }) => ({
        authorizationEndpoint: `${issuer}/auth`,
        tokenEndpoint: `${issuer}/token`,
      }),
      redeem: () => Promise.reject(signInRefusal('not-verified')),
    },
    push: inboxPushService,
    clock: () => instant(Date.now()),
  };
}
