import { memoryServices } from '../stand-ins/server/memoryServices';
import { buildOrganisation, type NewOrganisation } from './buildOrganisation';

/** A fresh organisation behind the real routes and import, with nothing running. */
export const createMemoryOrganisation = (sketch?: NewOrganisation) =>
  buildOrganisation(memoryServices(), 'https://providers.invalid', sketch);
