import { buildNordvik } from '../demo/buildNordvik';
import { buildInMemoryFirst } from './buildInMemoryFirst';

/** A copy of the demo organisation, with all its history, under a fresh identifier on the running emulators. */
export const createDemoOrganisation = async () =>
  (await buildInMemoryFirst((services, providersUrl) => buildNordvik(services, providersUrl))).org;
