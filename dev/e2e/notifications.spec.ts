import { listTasks } from '@hourwell/api/tasks';
import { sendReminders } from '@hourwell/backend/features/tasks/reminders';
import { addDays, monthAround } from '@hourwell/domain/calendar';
import { applyFor } from '../testing/applyFor';
import { createOrganisation, expect, test } from './fixtures';

const shown = (panel) => panel.getByRole('group', { name: /^Shown/ }).getByRole('button');
const scheduled = (panel) => panel.getByRole('group', { name: /^Scheduled/ }).getByRole('button');
const sickLeave = (org, person) =>
  applyFor(org.as(person), addDays(org.today(), 30), undefined, { typeId: 'sick' });

/** The app collects its inbox when the connection returns. */
async function reconnect(phone) {
  await phone.setOffline(true);
  await phone.setOffline(false);
}

test('a new task reaches the open app without its reason, and a press opens it', async ({ phoneOf }) => {
  const org = await createOrganisation();
  const maria = await phoneOf(org, 'maria');
  await sickLeave(org, 'anna');
  await reconnect(maria);
  await expect(maria.button('Notifications, 1')).toBeVisible();
  await maria.panel(async (panel) => {
    await expect(scheduled(panel)).toHaveCount(1);
    await expect(shown(panel)).not.toContainText(/sick/i);
    await shown(panel).click();
  });
  await expect(maria.text('Sick leave')).toBeVisible();
  await maria.press('Approve');
  await expect(maria.button('Notifications')).toBeVisible();
  await maria.panel((panel) => expect(scheduled(panel)).toHaveCount(0));
});

test('a deadline rings once, though both the phone and the server remind of it', async ({ phoneOf }) => {
  const org = await createOrganisation();
  await sickLeave(org, 'anna');
  const maria = await phoneOf(org, 'maria');
  await maria.panel((panel) => scheduled(panel).click());

  org.setTime(`${addDays(org.today(), 5)} 08:00`);
  await sendReminders(await org.context());
  await reconnect(maria);
  await maria.press('Notifications, 2');
  await expect(maria.button(/^Reminder: Absence to approve/)).toBeVisible();
  await maria.panel((panel) => expect(shown(panel).filter({ hasText: 'Reminder' })).toHaveCount(1));

  await maria.press('Mark all as read');
  await expect(maria.text('New')).toHaveCount(0);
});

test('an employee is told to submit the time report, and lands on that period', async ({ phoneOf }) => {
  const org = await createOrganisation({ now: Date.now() - 32 * 24 * 3600_000 });
  const { to } = monthAround(org.today());
  org.setTime(`${to} 08:00`);
  await org.runScheduled();

  const cia = await phoneOf(org, 'cia');
  await cia.press('Notifications, 1');
  await cia.press(/^Submit your time report/);
  await cia.press('Submit period');
  await cia.press('Submit');
  await expect
    .poll(async () => (await org.as('maria').call(listTasks, {})).items)
    .toContainEqual(expect.objectContaining({ kind: 'approve_time', dates: monthAround(to) }));
});

test('a kind that is turned off in Settings is not shown, also after a restart', async ({ phoneOf }) => {
  const anna = await phoneOf(await createOrganisation(), 'anna');
  const pushAndCount = (count) =>
    anna.panel(async (panel) => {
      await panel.getByRole('button', { name: 'Send a test push' }).click();
      await expect(shown(panel)).toHaveCount(count);
    });
  const toggle = async () => {
    await anna.open('Settings');
    await anna.page.getByRole('switch', { name: 'Decisions' }).click();
  };

  await toggle();
  await anna.restart();
  await expect(anna.button('Notifications')).toBeVisible();
  await pushAndCount(0);
  await toggle();
  await pushAndCount(1);
});
