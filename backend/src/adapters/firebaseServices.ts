import { instant } from '@hourwell/domain/calendar';
import type { App } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { getStorage } from 'firebase-admin/storage';
import { inboxPushService } from '../features/notifications/inboxPushService';
import type { ServerServices } from '../services/ServerServices';
import { bucketFileStore } from './bucketFileStore';
import { firebaseAccounts } from './firebaseAccounts';
import { firestoreDocuments } from './firestoreDocuments';
import { openIdProviders } from './openIdProviders';

export const firebaseServices = (app: App): ServerServices => ({
  documents: firestoreDocuments(getFirestore(app)),
  files: bucketFileStore(() => getStorage(app).bucket()),
  accounts: firebaseAccounts(getAuth(app)),
  identityProviders: openIdProviders(),
  push: inboxPushService,
  clock: () => instant(Date.now()),
});
