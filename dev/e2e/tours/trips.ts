import {
  createDrivingOrganisation,
  fillInTrip,
  playOuting,
  setLocationPermission,
  waitForArrival,
} from '../driving';
import { expect } from '../fixtures';
import type { Tour } from './Tour';

export const tour: Tour = async ({ demo, phoneOf, look }) => {
  const phone = await phoneOf(await createDrivingOrganisation(), 'anna');
  await phone.open('Driver’s log');
  await setLocationPermission(phone, 'Blocked');
  await expect(phone.text('No trips this month')).toBeVisible();
  await look(phone, 'empty-and-blocked');

  await setLocationPermission(phone, 'Ask, and allow');
  await phone.press('Start trip');
  await look(phone, 'why-location');
  await phone.press('Continue');
  await playOuting(phone, 'Drive 2 km', 'Tunnel');
  await waitForArrival(phone);
  await look(phone, 'live');
  await phone.press('Pause');
  await phone.restart();
  await expect(phone.button(/^Trip paused/)).toBeVisible();
  await look(phone, 'indicator');
  await phone.press(/^Trip paused/);
  await phone.press('Stop');
  await expect(phone.field('From')).toBeVisible();
  await look(phone, 'recorded-form');
  await fillInTrip(phone, {
    To: 'Akademiska sjukhuset, ingång 70, Uppsala',
    Distance: '2.4',
    'Reason for correction': 'No signal in the tunnel',
  });
  await phone.press(/^Office →/);
  await expect(phone.page.getByRole('img', { name: 'Map of the route' })).toBeVisible();
  await look(phone, 'detail');

  const anna = await phoneOf(await demo(), 'anna');
  await anna.open('Driver’s log');
  await anna.press('Previous month');
  await expect(anna.button(/^Office, Uppsala/).nth(3)).toBeVisible();
  await look(anna, 'log');
  await anna.press('Add by hand');
  await look(anna, 'manual-form');
};
