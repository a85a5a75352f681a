import { createOrganisation, expect } from '../fixtures';
import type { Phone } from '../Phone';
import type { Tour } from './Tour';

const showView = (phone: Phone, name: string) => phone.page.getByRole('tab', { name, exact: true }).click();

export const tour: Tour = async ({ demo, phoneOf, look }) => {
  const rolf = await phoneOf(await demo(), 'rolf');
  await rolf.openTab('Schedule');
  await expect(rolf.text(/ scheduled$/)).toBeVisible();
  await look(rolf, 'week');
  await showView(rolf, 'Month');
  await expect(rolf.text(/^Week \d+$/).nth(2)).toBeVisible();
  await look(rolf, 'month');
  await showView(rolf, 'Open shifts');
  await expect(rolf.text('Pending')).toBeVisible();
  await look(rolf, 'open-shifts');

  const maria = await phoneOf(await demo(), 'maria');
  await maria.open('Tasks');
  await maria
    .button(/Shift request/)
    .first()
    .click();
  await expect(maria.text('Their week without it')).toBeVisible();
  await look(maria, 'request');

  const unrostered = await phoneOf(await createOrganisation(), 'rolf');
  await unrostered.openTab('Schedule');
  await expect(unrostered.text('No shifts this week')).toBeVisible();
  await look(unrostered, 'empty');
};
