import { features } from '@hourwell/backend/features/index';
import { routesOf } from '@hourwell/backend/server/answerCall';
import { beforeAll, expect, test } from 'vitest';
import { createOrganisation } from '../testing/createOrganisation';
import { sendRaw } from '../testing/sendRaw';
import { stopCommitting } from '../testing/stopCommitting';
import { accessCases } from './access';
import { PRIVATE } from './access/AccessCase';

const NOW = '2027-03-10 10:00';
const SERVER_ONLY = {
  userId: 'bo',
  organisationId: 'other',
  role: 'admin',
  managerOf: ['bo'],
  status: 'paid',
  total: 1,
  decidedBy: 'maria',
};

let otherOrganisation;
beforeAll(async () => {
  otherOrganisation = await createOrganisation({ now: NOW });
  stopCommitting(otherOrganisation);
});

const isObject = (value) => typeof value === 'object' && value !== null && !Array.isArray(value);

/** The input with each server-only field added at the top, and with one added to each object just below. */
const withServerOnlyFields = (input) => [
  ...Object.entries(SERVER_ONLY).flatMap(([field, value]) =>
    field in input ? [] : { ...input, [field]: value },
  ),
  ...Object.entries(input).flatMap(([field, part]) =>
    isObject(part) ? { ...input, [field]: { ...part, userId: 'bo' } } : [],
  ),
];

const belongsTo = (person, { path, fields }) =>
  new RegExp(`/${person}([_%][^/]*)?$`).test(path) || [fields?.userId, fields?.employeeId].includes(person);

test('every route is in the table', () => {
  const pathsOf = (rows) => [...new Set(rows.map(({ call }) => call.path))].sort();
  const routes = routesOf({ features });
  expect(pathsOf(accessCases)).toEqual(routes.map(({ call }) => call.path).sort());
  expect(pathsOf(routes.filter(({ call }) => call.anonymous))).toEqual([
    'sign-in/exchange',
    'sign-in/organisation',
  ]);
});

test.each(accessCases.map((row) => [row.call.path, row]))(
  '%s',
  async (_, { call, as: owner = 'anna', others, prepare }) => {
    const org = await createOrganisation({ now: NOW });
    const input = await prepare(org);
    const expectNoLeak = ({ data, status }, who) => {
      expect(status, who).not.toBe(500);
      if (!JSON.stringify(input).includes(PRIVATE)) expect(JSON.stringify(data), who).not.toContain(PRIVATE);
    };

    for (const body of withServerOnlyFields(input))
      expect(await sendRaw(org, owner, call, body), 'a server-only field').toMatchObject({
        refusal: 'common/invalid-input',
        writes: [],
      });

    if (!call.anonymous) {
      expect(await sendRaw(org, null, call, input), 'no token').toMatchObject({
        status: 401,
        reads: 0,
        writes: [],
      });

      const foreign = await sendRaw(otherOrganisation, owner, call, input);
      expectNoLeak(foreign, 'a namesake in another organisation');
      const reached = [...foreign.paths, ...foreign.writes.map(({ path }) => path)];
      expect(reached.filter((path) => !path.startsWith(`organisations/${otherOrganisation.id}/`))).toEqual(
        [],
      );

      // A colleague, the wrong manager, and of Anna and her manager the one whose call it is not.
      for (const person of ['bo', 'olof', owner === 'anna' ? 'maria' : 'anna']) {
        const answer = await sendRaw(org, person, call, input);
        expectNoLeak(answer, person);
        if (others === 'refused')
          expect(answer, person).toMatchObject({ refusal: expect.any(String), writes: [] });
        else
          expect(
            answer.writes.filter((write) => belongsTo(owner, write)),
            person,
          ).toEqual([]);
      }
    }

    expect(await sendRaw(org, owner, call, input), owner).toMatchObject({ status: 200, refusal: null });
    if (call.anonymous) return;

    await org.import({ people: { [owner]: { active: false } } });
    for (const body of [input, { ...input, role: 'admin' }])
      expect(await sendRaw(org, owner, call, body), 'once deactivated').toMatchObject({
        refusal: 'common/signed-out',
        writes: [],
      });
  },
);
