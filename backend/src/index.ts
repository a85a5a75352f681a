import { initializeApp } from 'firebase-admin/app';
import { firebaseServices } from './adapters/firebaseServices';
import { createFunctions } from './createFunctions';

export const { api, exchangeToken, readReceipt, scheduledWork } = createFunctions(() =>
  firebaseServices(initializeApp()),
);
