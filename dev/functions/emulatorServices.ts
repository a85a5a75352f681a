import { firebaseServices } from '@hourwell/backend/adapters/firebaseServices';
import type { ServerServices } from '@hourwell/backend/services/ServerServices';
import { getApps, initializeApp } from 'firebase-admin/app';
import { currentStack, environmentOf, PROJECT_ID } from '../stack/Stack';
import { diskFileStore } from '../stand-ins/server/diskFileStore';
import { localProviders } from '../stand-ins/server/localProviders';

/** The production services on the emulators. Files lie on disk, and the provider may speak plain HTTP. */
export function emulatorServices(stack = currentStack()): ServerServices {
  Object.assign(process.env, environmentOf(stack));
  return {
    ...firebaseServices(getApps()[0] ?? initializeApp({ projectId: PROJECT_ID })),
    files: diskFileStore(stack.files),
    identityProviders: localProviders(stack),
  };
}
