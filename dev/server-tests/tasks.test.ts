import { getAbsence, requestAbsenceChange, withdrawAbsence } from '@hourwell/api/absence';
import { listNotices } from '@hourwell/api/notifications';
import { decideTask, getTask, listTasks } from '@hourwell/api/tasks';
import { submitTimeReport } from '@hourwell/api/time-report';
import { submitReport } from '@hourwell/backend/features/time-report/submitReport';
import { beforeEach, describe, expect, it } from 'vitest';
import { applyFor } from '../testing/applyFor';
import { createOrganisation } from '../testing/createOrganisation';

let org;
beforeEach(async () => {
  org = await createOrganisation({ now: '2026-06-01 09:00' });
});

const inbox = async (person) => (await org.as(person).call(listTasks, {})).items;
const notices = async (person) => (await org.as(person).call(listNotices, {})).items;
const send = (person, { id, revision }, outcome = 'approved', comment = '') =>
  org.as(person).call(decideTask, { id, revision, outcome, comment });
const statusOf = async ({ refId }) => (await org.as('anna').call(getAbsence, { id: refId })).absence.status;

async function annasTask() {
  await applyFor(org.as('anna'), '2026-07-06', '2026-07-10');
  return (await inbox('maria'))[0];
}

describe('approving', () => {
  it('lists the nearest deadline first', async () => {
    await applyFor(org.as('anna'), '2026-07-06');
    await applyFor(org.as('bo'), '2026-06-03');
    expect(await inbox('maria')).toMatchObject([
      { employeeId: 'bo', deadline: Date.parse('2026-06-02T17:00+02:00') },
      { employeeId: 'anna', deadline: Date.parse('2026-06-06T17:00+02:00') },
    ]);
  });

  it('is for the employee’s own manager, and never for one’s own item', async () => {
    const task = await annasTask();
    await expect(send('olof', task)).rejects.toThrow('common/not-found');
    await expect(send('bo', task)).rejects.toThrow('common/not-found');
    await expect(send('anna', task)).rejects.toThrow('common/forbidden');

    await org.import({ people: { maria: { manager: 'olof' } } });
    await applyFor(org.as('maria'), '2026-07-06');
    await expect(send('maria', (await inbox('olof'))[0])).rejects.toThrow('common/forbidden');
  });

  it('needs a comment to reject', async () => {
    const task = await annasTask();
    await expect(send('maria', task, 'rejected', ' \n')).rejects.toThrow('tasks/comment-required');
    expect(await statusOf(task)).toBe('pending');
  });

  it('lets one of two decisions at once win', async () => {
    const task = await annasTask();
    const results = await Promise.allSettled([send('maria', task), send('maria', task, 'rejected', 'No')]);
    expect(results.map(({ reason }) => reason?.code).sort()).toEqual(['tasks/already-handled', undefined]);
    const { outcome } = results.find(({ value }) => value).value.task.decision;
    expect(await statusOf(task)).toBe(outcome);
    expect(await notices('anna')).toMatchObject([{ kind: 'decision', outcome }]);
  });

  it('answers a resent decision as it did the first', async () => {
    const task = await annasTask();
    const first = await send('maria', task);
    org.setTime('2026-06-01 09:05');
    expect(await send('maria', task)).toEqual(first);
    expect(await inbox('maria')).toEqual([]);
  });

  it('does not count a decision on what has since been sent in anew', async () => {
    const { refId, ...first } = await annasTask();
    await send('maria', first);
    const ask = (id, to) =>
      org
        .as('anna')
        .call(requestAbsenceChange, { absenceId: refId, id, kind: 'cancel', from: '2026-07-06', to });
    await ask('one-day', '2026-07-06');
    const [seen] = await inbox('maria');
    await org.as('anna').call(withdrawAbsence, { id: refId, changeId: 'one-day' });
    await expect(send('maria', seen)).rejects.toThrow('common/not-found');
    await ask('all', '2026-07-10');

    await expect(send('maria', seen)).rejects.toThrow('tasks/changed');
    expect(await statusOf(seen)).toBe('approved');
  });
});

describe('a change of manager', () => {
  it('moves open tasks, with their deadline, and tells the new manager', async () => {
    const task = await annasTask();
    await org.import({ people: { anna: { manager: 'olof' } } });
    expect(await inbox('maria')).toEqual([]);
    expect(await inbox('olof')).toMatchObject([{ id: task.id, deadline: task.deadline }]);
    expect(await notices('olof')).toMatchObject([{ kind: 'task' }]);
    await expect(org.as('maria').call(getTask, { id: task.id })).rejects.toThrow('common/not-found');
    await send('olof', task);
    expect(await statusOf(task)).toBe('approved');
  });

  it('moves a task that was being opened during the import, at the next scheduled run', async () => {
    await org.runScheduled();
    const begun = await org.context('cia');
    await org.import({ people: { cia: { manager: 'olof' } } });
    await submitReport(begun, { periodStart: '2026-06-01' });
    expect(await inbox('olof')).toEqual([]);

    await org.runScheduled();
    expect(await inbox('maria')).toEqual([]);
    expect(await inbox('olof')).toMatchObject([{ kind: 'approve_time', employeeId: 'cia' }]);
  });

  it('hands over what was sent while there was none', async () => {
    await org.import({ people: { anna: { manager: null } } });
    expect(await annasTask()).toBeUndefined();
    await org.import({ people: { anna: { manager: 'olof' } } });
    expect(await inbox('olof')).toMatchObject([{ employeeId: 'anna' }]);
  });

  it('shows nothing to a manager who is no longer an admin, until they are one again', async () => {
    await annasTask();
    await org.import({ people: { maria: { role: 'employee' } } });
    await applyFor(org.as('bo'), '2026-07-06');
    expect(await inbox('maria')).toEqual([]);
    await org.import({ people: { maria: { role: 'admin' } } });
    expect(await inbox('maria')).toHaveLength(2);
  });
});

describe('the task to submit a time report', () => {
  async function runAt(time) {
    org.setTime(time);
    await org.runScheduled();
  }

  it('opens once, on the period’s last day, for those who have not submitted', async () => {
    await runAt('2026-06-29 23:45');
    expect(await inbox('anna')).toEqual([]);
    await org.as('cia').call(submitTimeReport, { periodStart: '2026-06-01' });

    await runAt('2026-06-30 00:00');
    const opened = await inbox('anna');
    expect(opened).toMatchObject([
      { kind: 'submit_time', dates: { to: '2026-06-30' }, deadline: Date.parse('2026-07-02T17:00+02:00') },
    ]);
    expect(await inbox('cia')).toEqual([]);

    await org.import({ people: { eva: { hired: '2026-06-15' }, finn: { hired: '2026-07-01' } } });
    await runAt('2026-07-01 08:00');
    expect(await inbox('anna')).toEqual(opened);
    expect([(await inbox('eva')).length, (await inbox('finn')).length]).toEqual([1, 0]);
  });

  it('opens for each ended period of someone who is imported late, with one notice', async () => {
    await org.import({ people: { eva: { hired: '2026-03-16', balancesFrom: '2026-03-16' } } });
    await org.as('eva').call(submitTimeReport, { periodStart: '2026-03-01' });
    await runAt('2026-06-01 09:15');
    expect((await inbox('eva')).map(({ dates }) => dates.from)).toEqual(['2026-04-01', '2026-05-01']);
    expect(await notices('eva')).toMatchObject([{ task: { dates: { from: '2026-04-01' } } }]);
  });

  it('closes on submitting, returns on a rejection, and cannot be decided', async () => {
    await runAt('2026-07-01 08:00');
    await expect(send('maria', (await inbox('cia'))[0])).rejects.toThrow('common/not-found');
    await org.as('cia').call(submitTimeReport, { periodStart: '2026-06-01' });
    expect(await inbox('cia')).toEqual([]);
    await send(
      'maria',
      (await inbox('maria')).find(({ kind }) => kind === 'approve_time'),
      'rejected',
      'Add the overtime',
    );
    expect(await inbox('cia')).toMatchObject([{ kind: 'submit_time' }]);
  });
});
