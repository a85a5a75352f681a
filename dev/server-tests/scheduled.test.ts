import { createFunctions } from '@hourwell/backend/createFunctions';
import { expect, test } from 'vitest';
import { memoryServices } from '../stand-ins/server/memoryServices';
import { buildOrganisation } from '../testing/buildOrganisation';

test('the scheduled function reaches every organisation and feature, also past a failure, which it reports', async () => {
  const services = memoryServices();
  for (const id of ['first', 'second'])
    await buildOrganisation(services, 'https://providers.invalid', { id });
  const reached = [];
  const { scheduledWork } = createFunctions(
    () => services,
    [
      { scheduled: () => Promise.reject(new Error('Trouble')) },
      { scheduled: async ({ organisation }) => reached.push(organisation.id) },
    ],
  );

  await expect(scheduledWork.run({ scheduleTime: new Date().toISOString() })).rejects.toThrow(
    /first: Error: Trouble\s+at .*second: Error: Trouble\s+at /s,
  );
  expect(reached).toEqual(['first', 'second']);
});
