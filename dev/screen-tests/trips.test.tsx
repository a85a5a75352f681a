import { commonRefusal } from '@hourwell/domain/refusal';
import { measureRecording } from '@hourwell/domain/trips';
import { tripsFeature } from '@hourwell/mobile/src/features/trips';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createStore } from 'zustand/vanilla';
import { createFakeGps, NEW_PHONE } from '../stand-ins/trips/createFakeGps';
import { driveFaults } from '../stand-ins/trips/driveFaults';
import { memoryDisk } from '../testing/memoryPhone';
import { simulateDrive, simulateParking } from '../testing/simulateDrive';
import { press } from './press';
import { NOW, renderApp } from './renderApp';

const drive = simulateDrive({ km: 2, start: NOW });
const kmOf = (fixes) => fixes.reduce((sum, fix) => sum + fix.speed, 0) / 1000;
const button = (name) => screen.findByRole('button', { name });
const type = (fields) =>
  Object.entries(fields).forEach(([label, text]) => fireEvent.changeText(screen.getByLabelText(label), text));
const places = { From: 'Office', To: 'Plant', Purpose: 'Service' };

/** A phone with no network, whose disk and location service outlast the app. */
async function openPhone(access = { permission: 'always' }) {
  const settings = createStore(() => ({ ...NEW_PHONE, ...access }));
  const { location, receive } = createFakeGps(settings, memoryDisk().storage);
  const { disk, storage } = memoryDisk();
  const notifier = { show: jest.fn(), cancel: jest.fn() };
  const phone = {
    settings,
    location,
    disk,
    notifier,
    isTracking: () => settings.getState().tripId !== null,
    now: NOW,
    hear: (fixes) =>
      act(async () => {
        phone.now = fixes.at(-1).t;
        receive(fixes);
      }),
    async launch(answers = {}) {
      phone.app = await renderApp({
        features: [tripsFeature],
        open: ['Trips'],
        answers,
        services: { storage, location, notifier, RouteMap: null, now: () => phone.now },
        settings: { trips: { mileageRates: [{ vehicle: 'private_car', from: '2020-01-01', perKm: 2.5 }] } },
      });
    },
    /** What the outbox sends at the next launch with a network. */
    async sent() {
      const inputs = [];
      phone.app.unmount();
      await phone.launch({ 'trips/save': (input) => void inputs.push(input) });
      await waitFor(() => expect(inputs).toHaveLength(1));
      return {
        ...inputs[0],
        measured: inputs[0].recording && measureRecording(inputs[0].recording).measured,
      };
    },
  };
  await phone.launch();
  return phone;
}

test('Start says why before the phone asks, and a refusal disables it until location is allowed', async () => {
  const phone = await openPhone({ permission: 'will-deny' });
  await press('Start trip');
  expect(screen.getByText(/collects your location from Start to Stop/)).toBeOnTheScreen();
  await press('Continue');
  expect(await button('Start trip')).toBeDisabled();

  phone.app.unmount();
  await phone.launch();
  expect(await screen.findByText('Location is not allowed')).toBeOnTheScreen();
  await act(async () => phone.settings.setState({ permission: 'will-allow' }));
  await press('Allow location');
  expect(await button('Start trip')).toBeEnabled();
  expect(phone.isTracking()).toBe(false);
});

test.each([
  ['Location is blocked', { permission: 'blocked' }, 'Open settings'],
  ['Location is turned off', { permission: 'always', turnedOn: false }, 'Open settings'],
  ['Location is only approximate', { permission: 'approximate' }, 'Allow precise location'],
])('"%s" has its way forward', async (title, access, action) => {
  await openPhone(access);
  expect(await screen.findByText(title)).toBeOnTheScreen();
  expect(await button('Start trip')).toBeDisabled();
  await press(action);
  expect(await button('Start trip')).toBeEnabled();
});

test('what is driven while the app is killed is rebuilt from the location store', async () => {
  const phone = await openPhone();
  await press('Start trip');
  await phone.hear(drive.slice(0, 50));
  phone.app.unmount();
  await phone.hear(drive.slice(50));

  await phone.launch();
  await press(/^2\.0 km/);
  await press('Stop');
  type(places);
  await press('Save trip');
  expect(await screen.findByText('Waiting to send')).toBeOnTheScreen();
  expect([phone.isTracking(), await phone.location.storedFixes()]).toEqual([false, []]);
  expect(await phone.sent()).toMatchObject({
    entry: { to: 'Plant' },
    measured: { distanceKm: expect.closeTo(2, 1) },
  });
});

test('a pause collects nothing and counts nothing, also across a restart', async () => {
  const phone = await openPhone();
  await press('Start trip');
  await phone.hear(drive.slice(0, 60));
  await press('Pause');
  phone.app.unmount();
  await phone.launch();
  expect(phone.isTracking()).toBe(false);

  await press(/Trip paused/);
  await press('Resume');
  await phone.hear(drive.slice(120));
  await press('Stop');
  expect((await phone.sent()).measured.distanceKm).toBeCloseTo(2 - kmOf(drive.slice(60, 121)), 1);
});

test('location taken away mid-drive is said, and the trip goes on when it is back', async () => {
  const phone = await openPhone();
  await press('Start trip');
  await phone.hear(drive.slice(0, 60));
  await act(async () => phone.settings.setState({ permission: 'blocked', tripId: null }));
  expect(await screen.findByText('Nothing is being recorded')).toBeOnTheScreen();
  await press('Open settings');
  await phone.hear(drive.slice(100));
  expect(screen.getByText('One stretch had no signal')).toBeOnTheScreen();
});

test('an expired sign-in leaves the drive running, and another person’s sign-in ends and keeps it', async () => {
  const phone = await openPhone();
  await press('Start trip');
  await act(() => phone.app.services.accounts.signOut('anna'));
  await phone.hear(drive);
  expect(phone.isTracking()).toBe(true);

  await act(() => phone.app.services.accounts.signIn('bo'));
  await waitFor(() => expect(phone.isTracking()).toBe(false));
  expect((await phone.sent()).measured.distanceKm).toBeCloseTo(2, 1);
});

test('Stop on a full disk ends the collecting and keeps the fixes until the trip is saved', async () => {
  const phone = await openPhone();
  await press('Start trip');
  await phone.hear(drive);
  phone.disk.full = true;
  await press('Stop');
  expect(await screen.findByText(/could not be saved on the phone/)).toBeOnTheScreen();
  expect(phone.isTracking()).toBe(false);

  phone.disk.full = false;
  await press('Stop');
  expect((await phone.sent()).measured.distanceKm).toBeCloseTo(2, 1);
});

test('a long standstill asks once whether the trip is over', async () => {
  const phone = await openPhone();
  await press('Start trip');
  await phone.hear([...drive, ...simulateParking(drive.at(-1), 620)]);
  expect(screen.getByText(/No movement has been seen since 09:0/)).toBeOnTheScreen();
  expect(phone.notifier.show).toHaveBeenCalledTimes(1);
  await press('Keep recording');
  expect(screen.queryByText('Is the trip over?')).toBeNull();
});

test('a trip stopped with no points is kept as a draft', async () => {
  const phone = await openPhone();
  await press('Start trip');
  await press('Stop');
  expect(await phone.sent()).toMatchObject({ entry: null, measured: { distanceKm: 0 } });
});

test('a correction needs a reason, and faked locations are marked', async () => {
  const phone = await openPhone();
  await press('Start trip');
  await phone.hear(driveFaults['Faked locations'](drive));
  await press('Stop');
  type({ ...places, Distance: '2,5' });
  await press('Save trip');
  expect(await screen.findByText(/Say why the distance differs/)).toBeOnTheScreen();
  type({ 'Reason for correction': 'Garage' });
  await press('Save trip');
  expect(await screen.findByText('Faked locations')).toBeOnTheScreen();
  expect((await phone.sent()).entry).toMatchObject({ distanceKm: 2.5, correctionReason: 'Garage' });
});

test('a return trip swaps the places and starts at the last odometer reading', async () => {
  await openPhone();
  await press('Add by hand');
  type({ ...places, 'Odometer at start': '48 210', 'Odometer at end': '48252' });
  await press('Save trip');
  await press(/Office → Plant/);
  await press('Return trip');
  expect(screen.getByLabelText('Odometer at start')).toHaveDisplayValue('48252');
  await press('Save trip');
  expect(await button('Plant → Office')).toHaveTextContent(/42\.00.km105\.00/);
});

test('a trip that the server refuses stays in the log with the reason', async () => {
  const phone = await openPhone();
  await press('Add by hand');
  type({ ...places, Distance: '5' });
  await press('Save trip');
  phone.app.unmount();
  await phone.launch({ 'trips/save': () => Promise.reject(commonRefusal('invalid-input')) });
  await press(/Not saved/);
  expect(screen.getByText(/Something entered is not valid/)).toBeOnTheScreen();
  expect(await button('Edit trip')).toBeEnabled();
});
