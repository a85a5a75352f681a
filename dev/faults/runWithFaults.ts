import { setTimeout as pause } from 'node:timers/promises';
import type { Transport } from '@hourwell/api';
import { addMinutes, type Instant, instant } from '@hourwell/domain/calendar';
import { deviceRefusal } from '@hourwell/mobile/src/store/deviceRefusal';
import fc from 'fast-check';
import { createOrganisation } from '../testing/createOrganisation';
import { idTokenOf } from '../testing/httpClient';
import { entries } from './entries';
import { type Fault, FaultyPhone } from './FaultyPhone';

const ODDS: Record<Fault, number> = {
  'request dropped': 0.15,
  'reply lost': 0.15,
  'request repeated': 0.1,
  'token expired': 0.08,
  'sign-in expired': 0.25,
  restart: 0.12,
  'disk full': 0.06,
};
const KINDS = ['punch', 'trip', 'punch', 'receipt'] as const;
/** Anna has two phones. */
const OWNERS = ['anna', 'anna', 'bo', 'cia'];
const MINUTES_APART = 20;

interface Run {
  seed: number;
  count: number;
  wire?: Transport;
}

/** Saves `count` entries while faults strike, lets the phones recover, and says what became of each entry. */
export async function runWithFaults({ seed, count, wire }: Run) {
  const draws = fc.sample(fc.noBias(fc.nat(9999)), { seed, numRuns: 100 * count });
  const random = () => (draws.pop() ?? 9999) / 10_000;
  const pick = <Item>(items: readonly Item[]) => items[Math.floor(random() * items.length)] as Item;
  const faults: Partial<Record<Fault, number>> = {};
  let calm = false;
  function strikes(fault: Fault) {
    const struck = !calm && random() < ODDS[fault];
    if (struck) faults[fault] = (faults[fault] ?? 0) + 1;
    return struck;
  }

  let now = addMinutes(instant(Date.now()), -2 * count * MINUTES_APART);
  const org = await createOrganisation({ now });
  org.setTime(null);
  const phones = await Promise.all(
    OWNERS.map(
      async (person) =>
        new FaultyPhone(person, { idToken: await idTokenOf(org, person), now: () => now, strikes, wire }),
    ),
  );
  for (const phone of phones) await phone.restart();

  const saved: { kind: keyof typeof entries; phone: FaultyPhone; at: Instant }[] = [];
  while (saved.length < count) {
    const [phone, kind] = [pick(phones), pick(KINDS)];
    now = addMinutes(now, MINUTES_APART);
    phone.hardware.disk.full = strikes('disk full');
    await entries[kind].save(phone.session, now).then(
      () => saved.push({ kind, phone, at: now }),
      (error) => deviceRefusal.is(error, 'not-saved') || Promise.reject(error),
    );
    await pause(random() * 30);
    phone.hardware.disk.full = false;
    if (strikes('restart')) await phone.restart();
    // The emulator starts a process for each request in parallel, so the phones take turns.
    await phone.session.outbox.flush();
  }

  calm = true;
  for (const phone of phones) {
    await Promise.allSettled(phone.underWay);
    await phone.restart();
    while (!(await phone.session.outbox.flush())) await pause(200);
    phone.switchOff();
  }

  const stored = new Map<string, (Instant | null)[]>();
  for (const person of new Set(OWNERS))
    for (const kind of new Set(KINDS)) stored.set(person + kind, await entries[kind].onServer(org, person));
  const outcomes = saved.map(({ kind, phone: { person, session }, at }) => ({
    kind,
    person,
    copies: stored.get(person + kind)?.filter((time) => time === at).length ?? 0,
    shownAsRefused: entries[kind].onPhone(session).includes(at),
  }));
  return { outcomes, faults, storedInAll: [...stored.values()].flat().length };
}
