import { readFileSync } from 'node:fs';
import { exportTrips } from '@hourwell/api/trips';
import { addDays } from '@hourwell/domain/calendar';
import {
  createDrivingOrganisation,
  fillInTrip,
  playOuting,
  setLocationPermission,
  startFirstTrip,
  waitForArrival,
} from './driving';
import { expect, test } from './fixtures';

let org, phone;
test.beforeEach(async ({ phoneOf }) => {
  org = await createDrivingOrganisation();
  phone = await phoneOf(org, 'anna');
  await phone.open('Driver’s log');
});

async function storedTrip() {
  const logged = async () =>
    (await org.as('anna').call(exportTrips, { from: addDays(org.today(), -1), to: addDays(org.today(), 1) }))
      .items;
  await expect.poll(logged).toHaveLength(1);
  return (await logged())[0];
}

async function arriveAndSave() {
  await waitForArrival(phone);
  await phone.press('Stop');
  await fillInTrip(phone);
}

test('a drive of 2 km measures 2 km and pays twice the rate, jumps and all', async () => {
  await startFirstTrip(phone);
  await expect(phone.text('Tracking continues only while the app is allowed to run.')).toBeVisible();
  await playOuting(phone, 'Drive 2 km', 'Jumps');
  await expect(phone.text('2.0 km')).toBeVisible();
  await arriveAndSave();

  const trip = await storedTrip();
  expect(trip.distanceKm).toBeCloseTo(2, 1);
  expect(trip.allowance.amount.minor).toBe(Math.round(Math.round(trip.distanceKm * 100) * 2.5));
  await phone.press(/^Office → Plant/);
  await expect(phone.page.getByRole('img', { name: 'Map of the route' })).toBeVisible();
  await expect(phone.text(`${(trip.allowance.amount.minor / 100).toFixed(2)} SEK`)).toBeVisible();
});

test('with location denied, Start trip is disabled and a trip can be entered by hand and shared', async () => {
  await setLocationPermission(phone, 'Ask, and deny');
  await startFirstTrip(phone);
  await expect(phone.button('Start trip')).toBeDisabled();

  await phone.press('Add by hand');
  await fillInTrip(phone, { Distance: '12,5' });
  expect(await storedTrip()).toMatchObject({
    distanceKm: 12.5,
    measured: null,
    allowance: { amount: { minor: 3125 } },
  });

  await phone.press('Share the log');
  const [file] = await Promise.all([phone.page.waitForEvent('download'), phone.press(/^All of/)]);
  expect(readFileSync(await file.path(), 'utf8')).toContain(
    'Private car,,,,Office,Plant,Service,12.5,,,31.25,SEK',
  );
});

test('a drive goes on after a reload halfway', async () => {
  await startFirstTrip(phone);
  await expect(phone.text('Recording')).toBeVisible();
  await playOuting(phone, 'Drive 2 km');
  await expect(phone.text(/^(0\.[5-9]|[12]\.\d) km$/)).toBeVisible();
  await phone.restart();
  await phone.press(/^Recording a trip/);
  await arriveAndSave();
  expect((await storedTrip()).measured).toMatchObject({ distanceKm: expect.closeTo(2, 1), gaps: 0 });
});

test('a drive made wholly offline outlasts a restart and is sent when the network is back', async () => {
  await phone.setOffline(true);
  await startFirstTrip(phone);
  await expect(phone.text('Recording')).toBeVisible();
  await playOuting(phone, 'Drive 2 km');
  await arriveAndSave();
  await expect(phone.text('Waiting to send')).toBeVisible();

  await phone.restart();
  await phone.open('Driver’s log');
  await phone.press(/^Office → Plant/);
  await expect(phone.page.getByRole('img', { name: 'Map of the route' })).toBeVisible();
  await phone.setOffline(false);
  await expect(phone.text('Waiting to send')).toBeHidden();
  expect((await storedTrip()).distanceKm).toBeCloseTo(2, 1);
});
