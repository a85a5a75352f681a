import { getProfile } from '@hourwell/api/sign-in';
import { expect, test } from 'vitest';
import { buildNordvik } from '../demo/buildNordvik';
import { memoryServices } from '../stand-ins/server/memoryServices';

test.each([
  ['today', Date.now()],
  ['just after midnight on the first of a month', Date.parse('2027-02-28T23:10Z')],
  ['on Midsummer Day', Date.parse('2027-06-26T13:00Z')],
  ['on the last evening of a month', Date.parse('2027-08-31T20:00Z')],
])('every event of the demo succeeds when it is loaded %s', async (_, now) => {
  const { org, failures } = await buildNordvik(memoryServices(), 'https://providers.invalid', { now });
  expect(failures).toEqual([]);
  expect((await org.as('anna').call(getProfile, {})).organisation.name).toBe('Nordvik Energi AB');
});
