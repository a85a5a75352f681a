import { getMyDetails } from '@hourwell/api/details';
import { expect, test } from 'vitest';
import { createOrganisation } from '../testing/createOrganisation';

test('details show the manager, the terms in force and the next change', async () => {
  const laterTerms = [
    { from: '2026-04-01', reportingMode: 'period', week: ['08:00-12:00 0', '08:00-12:00 0'] },
  ];
  const org = await createOrganisation({
    now: '2026-03-31 23:30',
    people: { anna: { laterTerms }, maria: { name: 'Maria Sjöberg' } },
  });

  expect(await org.as('anna').call(getMyDetails, {})).toMatchObject({
    managerName: 'Maria Sjöberg',
    terms: { reportingMode: 'day', minutesPerWeek: 2400 },
    comingTerms: { from: '2026-04-01', minutesPerWeek: 480 },
  });

  org.setTime('2026-04-01 00:00');
  expect(await org.as('anna').call(getMyDetails, {})).toMatchObject({
    terms: { reportingMode: 'period', daysPerWeek: 2 },
    comingTerms: null,
  });
});
