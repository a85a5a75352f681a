import { createFunctions } from '@hourwell/backend/createFunctions';
import { emulatorServices } from './emulatorServices';

await createFunctions(emulatorServices).scheduledWork.run({ scheduleTime: new Date().toISOString() });
