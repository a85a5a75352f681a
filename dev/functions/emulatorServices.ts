import { firebaseServices } from '@hourwell/backend/adapters/firebaseServices';
import { openIdProviders } from '@hourwell/backend/adapters/openIdProviders';
import type { ServerServices } from '@hourwell/backend/services/ServerServices';
import { getApps, initializeApp } from 'firebase-admin/app';
import { allowInsecureRequests } from 'openid-client';
import { currentStack, environmentOf, PROJECT_ID } from '../stack/Stack';
import { diskFileStore } from '../stand-ins/server/diskFileStore';

/** The production services on the emulators. Files lie on disk, and the provider may speak plain HTTP. */
export function emulatorServices(stack = currentStack()): ServerServices {
  Object.assign(process.env, environmentOf(stack));
  return {
    ...firebaseServices(getApps()[0] ?? initializeApp({ projectId: PROJECT_ID })),
    files: diskFileStore(stack.files),
    identityProviders: openIdProviders([allowInsecureRequests]),
  };
}
