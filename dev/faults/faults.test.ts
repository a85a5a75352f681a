import { httpTransport } from '@hourwell/api';
import { expect, test } from 'vitest';
import { runWithFaults } from './runWithFaults';

const seed = Number(process.env.SEED ?? 1);
const isWrong = ({ copies, shownAsRefused }) => copies !== (shownAsRefused ? 0 : 1);

test(
  'all that the app called saved is on the server exactly once, or is shown as refused',
  { timeout: 900_000 },
  async () => {
    const { outcomes, faults, storedInAll } = await runWithFaults({ seed, count: 520 });
    const refused = outcomes.filter(({ shownAsRefused }) => shownAsRefused);
    process.stdout.write(
      `${JSON.stringify({ seed, saved: outcomes.length, stored: storedInAll, refused: refused.length, ...faults })}\n`,
    );

    expect(outcomes.filter(isWrong)).toEqual([]);
    expect(storedInAll).toBe(outcomes.length - refused.length);
    // Only two phones that disagree on whether someone is in give cause to refuse.
    expect(refused.filter(({ kind, person }) => kind !== 'punch' || person !== 'anna')).toEqual([]);
    expect(Object.keys(faults)).toHaveLength(7);
  },
);

test(
  'the same check fails for every kind when repeats cannot be recognised',
  { timeout: 900_000 },
  async () => {
    const renamed = (entry) => ({ ...entry, id: crypto.randomUUID() });
    const wire = ({ body, ...request }) =>
      httpTransport({
        ...request,
        body: body.punches ? { punches: body.punches.map(renamed) } : renamed(body),
      });
    const { outcomes } = await runWithFaults({ seed, count: 140, wire });
    expect(new Set(outcomes.filter(isWrong).map(({ kind }) => kind))).toEqual(
      new Set(['punch', 'trip', 'receipt']),
    );
  },
);
