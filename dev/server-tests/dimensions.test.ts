import { searchDimensionValues } from '@hourwell/api/dimensions';
import { requireDimensions } from '@hourwell/backend/features/dimensions/requireDimensions';
import { beforeAll, expect, test } from 'vitest';
import { createOrganisation } from '../testing/createOrganisation';
import { sendRaw } from '../testing/sendRaw';

let org;
beforeAll(async () => {
  org = await createOrganisation({
    settings: {
      dimensionKinds: [
        { id: 'project', name: 'Projekt' },
        { id: 'order', name: 'Order' },
      ],
    },
    files: {
      'dimensions.csv': [
        { kind: 'project', code: 'P-100', name: 'Solpark Östra Enköping' },
        { kind: 'PROJEKT', code: 'P/200', name: 'Solpark Väst' },
        { kind: 'project', code: 'P-300', name: 'Solpark Syd', active: 'nej' },
        ...Array.from({ length: 300 }, (_, n) => ({
          kind: 'order',
          code: `O-${1000 + n}`,
          name: `Service ${n}`,
        })),
      ],
    },
  });
});

test.each([
  ['', ['P-100', 'P/200']],
  ['SOL', ['P-100', 'P/200']],
  ['öst solp', ['P-100']],
  ['enkoping', ['P-100']],
  ['p100', ['P-100']],
  ['P-2', ['P/200']],
  ['syd', []],
])('searching projects for “%s” finds %j', async (search, codes) => {
  const { items } = await org.as('anna').call(searchDimensionValues, { kind: 'project', search });
  expect(items.map(({ code }) => code)).toEqual(codes);
});

test.each(['', 'service 299'])('a search for “%s” reads a page or two of many values', async (search) => {
  const { reads, data } = await sendRaw(org, 'anna', searchDimensionValues, { kind: 'order', search });
  expect(data.items[0].code).toBe(search ? 'O-1299' : 'O-1000');
  expect(reads).toBeLessThan(60);
});

test('only an open value of the right kind can be chosen', async () => {
  const ctx = await org.context();
  expect(await requireDimensions(ctx, [{ project: 'P/200' }])).toEqual([
    { kind: 'project', code: 'P/200', name: 'Solpark Väst' },
  ]);
  for (const chosen of [{ project: 'P-300' }, { project: 'O-1000' }, { customer: 'P-100' }])
    await expect(requireDimensions(ctx, [chosen])).rejects.toThrow('dimensions/unknown');
});
