import { describe, expect, it } from 'vitest';
import { deadlinesSchema } from '../organisation';
import { reminderTime, taskDeadline, urgencyOf } from '.';

const organisation = {
  zone: 'Europe/Stockholm',
  deadlines: deadlinesSchema.parse({ submitTime: 2, approveTime: 5, approveAbsence: 5 }),
};
const at = (text) => Date.parse(text);
const september = { from: '2026-09-01', to: '2026-09-30' };
const due = (kind, opened, neededBy) =>
  taskDeadline(
    { kind, dates: september, openedAt: at(opened), neededBy: neededBy && at(neededBy) },
    organisation,
  );

describe('a task’s deadline', () => {
  it('counts from the end of the period for time reports', () => {
    expect(due('submit_time', '2026-09-30T08:00+02:00')).toBe(at('2026-10-02T17:00+02:00'));
    expect(due('approve_time', '2026-10-01T08:00+02:00')).toBe(at('2026-10-05T17:00+02:00'));
  });

  it('counts from the organisation’s date of the request otherwise, across a clock change', () => {
    expect(due('approve_absence', '2026-10-22T22:30Z')).toBe(at('2026-10-28T17:00+01:00'));
  });

  it('is tomorrow for a report that comes in late', () => {
    expect(due('approve_time', '2026-10-20T08:00+02:00')).toBe(at('2026-10-21T17:00+02:00'));
  });

  it('comes forward to the start of the leave, unless that has passed', () => {
    expect(due('approve_absence', '2026-09-01T08:00+02:00', '2026-09-03T00:00+02:00')).toBe(
      at('2026-09-03T00:00+02:00'),
    );
    expect(due('approve_absence', '2026-09-01T08:00+02:00', '2026-08-31T00:00+02:00')).toBe(
      at('2026-09-06T17:00+02:00'),
    );
  });

  it('is recalled 24 hours ahead, unless the task is newer than that', () => {
    const deadline = at('2026-09-06T15:00Z');
    expect(reminderTime({ deadline, openedAt: at('2026-09-01T08:00Z') })).toBe(at('2026-09-05T15:00Z'));
    expect(reminderTime({ deadline, openedAt: at('2026-09-05T16:00Z') })).toBeNull();
  });

  it('turns from later to soon to overdue', () => {
    const task = { deadline: at('2026-09-06T15:00Z') };
    const moments = ['2026-09-05T14:59Z', '2026-09-05T15:00Z', '2026-09-06T15:00Z'];
    expect(moments.map((moment) => urgencyOf(task, at(moment)))).toEqual(['later', 'soon', 'overdue']);
  });
});
