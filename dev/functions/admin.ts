import { runAdmin } from '@hourwell/backend/admin/runAdmin';
import { OperatorError } from '@hourwell/backend/server/OperatorError';
import { runningStack } from '../stack/Stack';
import { emulatorServices } from './emulatorServices';

await runAdmin(() => {
  const stack = runningStack();
  if (!stack) throw new OperatorError('Start the emulators first, with `npm run dev`.');
  return emulatorServices(stack);
});
