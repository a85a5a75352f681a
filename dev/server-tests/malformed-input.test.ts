import { getProfile } from '@hourwell/api/sign-in';
import { features } from '@hourwell/backend/features/index';
import { routesOf } from '@hourwell/backend/server/answerCall';
import { describe, expect, test } from 'vitest';
import { currentStack } from '../stack/Stack';
import { createOrganisation } from '../testing/createOrganisation';
import { idTokenOf } from '../testing/httpClient';
import { sendRaw } from '../testing/sendRaw';
import { stopCommitting } from '../testing/stopCommitting';
import { accessCases } from './access';

const BAD_IDS = [
  '',
  ' ',
  'a/b',
  '../../people/maria',
  '..',
  '__name__',
  'constructor',
  'unknown',
  'x'.repeat(160),
  '\u0000',
  '\uD800',
];
const BAD_DATES = ['1900-01-01', '2099-12-31', '9999-12-31', '2027-02-30', '00:00', '23:59', '25:00'];
const BAD_CURSORS = ['["a/b"]', '[1,"a/b"]', '[null,"x"]', '["x"]', '{}'];
const BAD_NUMBERS = [0, -1, 0.5, 1e6, 1e12, -1e12, Date.UTC(2098, 0), Number.MAX_SAFE_INTEGER, 1e308];
const BAD_VALUES = [
  undefined,
  null,
  true,
  [],
  [[]],
  {},
  'XXX',
  'ö'.repeat(20_000),
  ...BAD_IDS,
  ...BAD_DATES,
  ...BAD_CURSORS,
  ...BAD_NUMBERS,
];

/** For each place in the input, the inputs that have a bad value there. Of a list, the first item is a place. */
function* spoilt(value, rebuild = (whole) => whole, place = 'body') {
  const longLists = Array.isArray(value) ? [2, 50, 5000].map((length) => Array(length).fill(value[0])) : [];
  yield { place, tries: [...BAD_VALUES, ...longLists].map((bad) => ({ bad, body: rebuild(bad) ?? null })) };
  if (Array.isArray(value))
    yield* spoilt(value[0], (item) => rebuild([item, ...value.slice(1)]), `${place}.0`);
  else if (typeof value === 'object' && value !== null)
    for (const key of Object.keys(value))
      yield* spoilt(value[key], (part) => rebuild({ ...value, [key]: part }), `${place}.${key}`);
}

test.each(accessCases.map((row) => [row.call.path, row]))(
  '%s takes bad input or names its refusal, and then writes nothing',
  async (_, { call, as: owner = 'anna', prepare }) => {
    const org = await createOrganisation({ now: '2027-03-10 10:00' });
    const given = await prepare(org);
    const withDefaults = call.input.parse(given);
    const input = call.input.safeParse(withDefaults).success ? withDefaults : given;

    stopCommitting(org);

    const faults = [];
    for (const { place, tries } of spoilt(input)) {
      // All that the schema stops take the same path, so one of them is enough.
      const stopped = tries.filter(({ body }) => !call.input.safeParse(body).success).slice(1);
      for (const { bad, body } of tries.filter((each) => !stopped.includes(each))) {
        const { status, refusal, writes } = await sendRaw(org, owner, call, body);
        if (status !== 200 && (!refusal || writes.length > 0))
          faults.push(`${status} for ${place} = ${JSON.stringify(bad)?.slice(0, 40)}`);
      }
    }
    expect(faults).toEqual([]);

    const { maxBytes } = routesOf({ features }).find((route) => route.call === call);
    expect(await sendRaw(org, owner, call, { ...input, padding: 'x'.repeat(maxBytes) })).toMatchObject({
      refusal: 'common/too-large',
      writes: [],
    });
  },
);

describe('over HTTP', () => {
  async function post(path, body, contentType = 'application/json') {
    const headers = {
      'Content-Type': contentType,
      Authorization: `Bearer ${await idTokenOf(await createOrganisation(), 'anna')}`,
    };
    return fetch(`${currentStack().serverUrl}/${path}`, { method: 'POST', headers, body });
  }
  const profile = `api/${getProfile.path}`;

  test.each([
    ['plain text', profile, 'hello', 'text/plain', 'common/invalid-input'],
    ['a list', profile, '[]', undefined, 'common/invalid-input'],
    ['two megabytes', profile, JSON.stringify({ padding: 'x'.repeat(2e6) }), undefined, 'common/too-large'],
    ['an unknown route', 'api/no/such/route', '{}', undefined, 'common/not-found'],
    ['another function’s route', `exchangeToken/${getProfile.path}`, '{}', undefined, 'common/not-found'],
  ])('%s gets a named refusal', async (_, path, body, contentType, code) => {
    expect(await (await post(path, body, contentType)).json()).toMatchObject({ refusal: { code } });
  });

  test('broken JSON is turned away by Cloud Functions itself, before any route', async () => {
    expect((await post(profile, '{"cut off')).status).toBe(400);
  });
});
