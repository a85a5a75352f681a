import { listAbsences } from '@hourwell/api/absence';
import { addDays, dateOf, weekAround } from '@hourwell/domain/calendar';
import { applyFor } from '../testing/applyFor';
import { decide } from '../testing/decide';
import { chooseDays } from './chooseDays';
import { createOrganisation, expect, test } from './fixtures';

const NEXT_YEAR = new Date().getFullYear() + 1;
/** A week with no holiday. */
const MONDAY = weekAround(dateOf(NEXT_YEAR, 2, 12)).from;
const FRIDAY = addDays(MONDAY, 4);

async function startApplication(phone) {
  await phone.open('Absence');
  await phone.button('New application').first().click();
}

test('an application gives the manager a task and a notification, and shows Approved once approved', async ({
  phoneOf,
}) => {
  const org = await createOrganisation();
  const anna = await phoneOf(org, 'anna');
  await startApplication(anna);
  await chooseDays(anna, MONDAY, FRIDAY);
  await expect(anna.text('5 days')).toBeVisible();
  await anna.field('Comment').fill('Skiing');
  await anna.press('Send application');
  await expect(anna.text('Pending')).toBeVisible();

  const maria = await phoneOf(org, 'maria');
  await expect(maria.button('Notifications, 1')).toBeVisible();
  await maria.panel((panel) =>
    expect(panel.getByRole('button', { name: /^Absence to approve Anna/ })).toBeVisible(),
  );
  await maria.open('Tasks');
  await maria.press(/^Anna Lindqvist Absence/);
  await expect(maria.text('5 days')).toBeVisible();
  await expect(maria.text('Skiing')).toBeVisible();
  await maria.press('Approve');
  await expect(maria.text('Nothing to do')).toBeVisible();

  await anna.restart();
  await anna.press('Notifications, 1');
  await anna.press(/^Absence request approved/);
  await expect(anna.text('Approved')).toBeVisible();
  expect((await org.as('anna').call(listAbsences, {})).items).toMatchObject([{ from: MONDAY, to: FRIDAY }]);
});

test('4–6 May is refused as overlapping an approved 3–5 May', async ({ phoneOf }) => {
  const org = await createOrganisation();
  const { id } = await applyFor(org.as('anna'), `${NEXT_YEAR}-05-03`, `${NEXT_YEAR}-05-05`);
  await decide(org.as('maria'), 'approve_absence', id);

  const anna = await phoneOf(org, 'anna');
  await startApplication(anna);
  await chooseDays(anna, `${NEXT_YEAR}-05-04`, `${NEXT_YEAR}-05-06`);
  const overlap = anna.text(/overlaps another of your applications on 4\sMay/);
  await expect(overlap).toHaveCount(1);
  await anna.press('Send application');
  await expect(overlap).toHaveCount(2);
  expect((await org.as('anna').call(listAbsences, {})).items).toHaveLength(1);
});

test('part of a day, typed loosely, is applied for and withdrawn', async ({ phoneOf }) => {
  const anna = await phoneOf(await createOrganisation(), 'anna');
  await startApplication(anna);
  await anna.press(/^Type/);
  await anna.page.getByRole('radio', { name: 'Other absence' }).click();
  await anna.page.getByRole('switch', { name: 'Part of a day' }).click();
  await anna.field('From time').fill('13');
  await anna.field('To time').fill('9.30');
  await anna.press('Send application');
  await expect(anna.text('The end must be after the start.')).toBeVisible();
  await anna.field('To time').fill('15.30');
  await anna.press('Send application');
  await expect(anna.text(/13:00–15:30$/)).toBeVisible();

  await anna.press('Withdraw application');
  await anna.press('Withdraw');
  await expect(anna.button('Withdraw application')).toBeHidden();
  await anna.back();
  await expect(anna.button(/^Other absence.*Withdrawn$/)).toBeVisible();
});

test('a rejection needs a comment, which the employee reads', async ({ phoneOf }) => {
  const org = await createOrganisation();
  await applyFor(org.as('anna'), MONDAY, FRIDAY);
  const maria = await phoneOf(org, 'maria');
  await maria.open('Tasks');
  await maria.press(/^Anna Lindqvist Absence/);
  await maria.press('Reject');
  await maria.press('Send rejection');
  await expect(maria.text('Write a comment that says why.')).toBeVisible();
  await maria.field('Comment').fill('Stocktaking that week');
  await maria.press('Send rejection');
  await expect(maria.text('Nothing to do')).toBeVisible();

  const anna = await phoneOf(org, 'anna');
  await anna.open('Absence');
  await anna.press(/^Vacation.*Rejected$/);
  await expect(anna.text('Stocktaking that week')).toBeVisible();
});

test('sick days during a vacation become sick leave once approved', async ({ phoneOf }) => {
  const org = await createOrganisation();
  const { id } = await applyFor(org.as('anna'), MONDAY, FRIDAY);
  await decide(org.as('maria'), 'approve_absence', id);

  const anna = await phoneOf(org, 'anna');
  await anna.open('Absence');
  await anna.press(/^Vacation.*Approved$/);
  await anna.press('Report sickness');
  await chooseDays(anna, addDays(MONDAY, 3), FRIDAY);
  await anna.press('Send request');
  await expect(anna.text('2 days')).toBeVisible();

  await decide(org.as('maria'), 'approve_absence', id);
  await anna.restart();
  await anna.open('Absence');
  await expect(anna.button(/^Sick leave.*Approved$/)).toBeVisible();
  await anna.press(/^Vacation.*Approved$/);
  await expect(anna.text('3 days')).toBeVisible();
});
