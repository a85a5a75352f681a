import { emulatorServices } from '../functions/emulatorServices';
import { currentStack } from '../stack/Stack';
import { buildOrganisation, type NewOrganisation } from './buildOrganisation';
import { createMemoryOrganisation } from './createMemoryOrganisation';

/** A fresh organisation on the running emulators; with `STORE=memory` set, in memory instead. */
export const createOrganisation = (sketch?: NewOrganisation) =>
  process.env.STORE === 'memory'
    ? createMemoryOrganisation(sketch)
    : buildOrganisation(emulatorServices(), currentStack().providersUrl, sketch);
