import { withdrawAbsence } from '@hourwell/api/absence';
import {
  collectNotices,
  getNoticeSummary,
  listNotices,
  markAllNoticesRead,
  markNoticeRead,
} from '@hourwell/api/notifications';
import { cancelShiftRequest, listOpenShifts, requestShift } from '@hourwell/api/shifts';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { applyFor } from '../testing/applyFor';
import { createOrganisation } from '../testing/createOrganisation';
import { decide } from '../testing/decide';
import { reportTime } from '../testing/reportTime';
import { storeInFormat1 } from '../testing/storeInFormat1';

let org, anna, maria;
beforeEach(async () => {
  org = await createOrganisation({ now: '2026-06-01 09:00' });
  [anna, maria] = [org.as('anna'), org.as('maria')];
});

const inbox = async (client) => (await client.call(listNotices, {})).items;
const unread = async (client) => (await client.call(getNoticeSummary, {})).unread;

/** Counts what is sent, since the inbox alone would hide a second sending under the same id. */
async function remindersSentAt(time, runs = 1) {
  org.setTime(time);
  const send = vi.spyOn(org.server.services.push, 'send');
  await Promise.all(Array.from({ length: runs }, () => org.runScheduled()));
  const sent = send.mock.calls
    .filter(([, , , { kind }]) => kind === 'reminder')
    .map(([, , userId]) => userId);
  send.mockRestore();
  return sent;
}

describe('the reminder of a deadline on 6 June at 17:00', () => {
  let absence;
  beforeEach(async () => {
    absence = await applyFor(anna, '2026-07-06');
  });

  it('goes out 24 hours before, once, under the id that the phone schedules it by', async () => {
    const [{ at, message }] = (await maria.call(getNoticeSummary, {})).reminders;
    expect(at).toBe(Date.parse('2026-06-05T17:00+02:00'));
    expect(await remindersSentAt('2026-06-05 16:45')).toEqual([]);
    expect(await remindersSentAt('2026-06-05 17:00')).toEqual(['maria']);
    expect(await remindersSentAt('2026-06-05 17:15')).toEqual([]);
    expect((await inbox(maria))[0]).toMatchObject(message);
  });

  it('goes out once when the run is days late and doubled', async () => {
    await remindersSentAt('2026-06-08 03:00', 2);
    expect(await inbox(maria)).toMatchObject([{ kind: 'reminder' }, { kind: 'task' }]);
    expect(await remindersSentAt('2026-06-08 03:15')).toEqual([]);
  });

  it.each([
    ['decided', () => decide(maria, 'approve_absence', absence.id)],
    ['withdrawn', () => anna.call(withdrawAbsence, { id: absence.id })],
  ])('is dropped once the application is %s', async (_, finish) => {
    await finish();
    expect((await maria.call(getNoticeSummary, {})).reminders).toEqual([]);
    expect(await remindersSentAt('2026-06-05 17:00')).toEqual([]);
  });

  it('goes to the new manager after a change', async () => {
    await org.import({ people: { anna: { manager: 'olof' } } });
    expect(await remindersSentAt('2026-06-05 17:00')).toEqual(['olof']);
  });
});

describe('the notices of a task', () => {
  it('go, reminder and all, when the application is withdrawn', async () => {
    const { id } = await applyFor(anna, '2026-07-06');
    await remindersSentAt('2026-06-05 17:00');
    expect(await unread(maria)).toBe(2);
    await anna.call(withdrawAbsence, { id });
    expect(await inbox(maria)).toEqual([]);
  });

  it('go when a shift request is cancelled, or its shift is given to another or withdrawn', async () => {
    const offer = (...starts) =>
      org.import({
        files: {
          'shifts.csv': starts.map((start) => ({ person: '', date: '2026-06-13', start, end: '22:00' })),
        },
      });
    await offer('16:00', '18:00');
    const [early, late] = (await anna.call(listOpenShifts, {})).items.map(({ shift }) => ({
      shiftId: shift.id,
    }));
    const { id } = await org.as('bo').call(requestShift, early);
    await anna.call(requestShift, early);
    await org.as('cia').call(requestShift, early);
    await org.as('rolf').call(requestShift, late);

    await anna.call(cancelShiftRequest, early);
    expect(await unread(maria)).toBe(3);
    await decide(maria, 'approve_shift', id);
    expect(await unread(maria)).toBe(1);
    await offer('16:00');
    expect(await unread(maria)).toBe(0);
  });

  it('go when the time report that they ask for is submitted', async () => {
    await remindersSentAt('2026-06-30 08:00');
    expect(await unread(anna)).toBe(1);
    await reportTime(org, 'anna').submit();
    expect(await unread(anna)).toBe(0);
  });

  it('leave the old manager for the new one', async () => {
    await applyFor(anna, '2026-07-06');
    await org.import({ people: { anna: { manager: 'olof' } } });
    expect([await unread(maria), await unread(org.as('olof'))]).toEqual([0, 1]);
  });

  it('reach a manager only while that is an admin', async () => {
    await applyFor(anna, '2026-07-06');
    await org.import({ people: { maria: { role: 'employee' } } });
    await applyFor(anna, '2026-07-07');
    expect(await remindersSentAt('2026-06-05 17:00')).toEqual([]);
    expect(await inbox(maria)).toEqual([]);
    await org.import({ people: { maria: { role: 'admin' } } });
    expect(await inbox(maria)).toMatchObject([{ kind: 'task' }, { kind: 'task' }]);
  });

  it('reach the manager of a person who is stored in format 1', async () => {
    await storeInFormat1(org, 'people/anna', 'approverId');
    await applyFor(anna, '2026-07-06');
    expect(await unread(maria)).toBe(1);
  });
});

describe('the inbox', () => {
  it('holds neither the type of an absence nor anyone’s comment', async () => {
    const { id } = await applyFor(anna, '2026-07-06', '2026-07-07', { typeId: 'sick', comment: 'Surgery' });
    await remindersSentAt('2026-06-05 17:00');
    await decide(maria, 'approve_absence', id, 'rejected', 'Certificate');
    const all = [...(await inbox(maria)), ...(await inbox(anna))];
    expect(all.map(({ kind }) => kind)).toEqual(['reminder', 'task', 'decision']);
    expect(JSON.stringify(all)).not.toMatch(/sick|surgery|certificate/i);
  });

  it('marks as read one notice, all that were seen, and those of a decided task', async () => {
    const sent = [];
    for (const day of [6, 7, 8, 9]) {
      org.setTime(`2026-06-01 1${day}:00`);
      sent.push(await applyFor(anna, `2026-07-0${day}`));
    }
    const [, third, second] = await inbox(maria);
    await decide(maria, 'approve_absence', sent[0].id);
    expect(await unread(maria)).toBe(3);
    await maria.call(markNoticeRead, { id: second.id });
    expect(await unread(maria)).toBe(2);
    await maria.call(markAllNoticesRead, { until: third.at });
    expect((await inbox(maria)).map(({ read }) => read)).toEqual([false, true, true, true]);
  });

  it('gives a phone what came while it was away, even if committed late, and a new phone nothing old', async () => {
    const { token } = await maria.call(collectNotices, {});
    org.setTime('2026-06-01 08:58');
    await applyFor(anna, '2026-07-06');
    org.setTime('2026-06-02 08:00');
    const collected = await maria.call(collectNotices, { token });
    expect(collected.messages).toMatchObject([{ kind: 'task' }]);
    expect((await maria.call(collectNotices, { token: collected.token })).messages).toEqual([]);
    expect((await maria.call(collectNotices, {})).messages).toEqual([]);
  });

  it('keeps a notice for 90 days', async () => {
    await applyFor(anna, '2026-07-06');
    const [notice] = await inbox(maria);
    await remindersSentAt('2026-08-30 08:45');
    expect(await inbox(maria)).toContainEqual(notice);
    await remindersSentAt('2026-08-30 09:15');
    expect(await inbox(maria)).not.toContainEqual(notice);
  });
});
