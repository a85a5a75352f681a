import { createFunctions } from '@hourwell/backend/createFunctions';
import { features } from '@hourwell/backend/features/index';
import { emptyCallFeature } from './emptyCall';
import { emulatorServices } from './emulatorServices';

// The emulators have no scheduler, so `npm run dev` does the scheduled work itself.
export const { api, exchangeToken, readReceipt } = createFunctions(emulatorServices, [
  ...features,
  emptyCallFeature,
]);
