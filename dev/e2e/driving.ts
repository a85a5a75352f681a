import type { DriveFault } from '../stand-ins/trips/driveFaults';
import { createOrganisation, expect } from './fixtures';
import type { Phone } from './Phone';

export const createDrivingOrganisation = () =>
  createOrganisation({
    settings: { trips: { mileageRates: [{ vehicle: 'private_car', from: '2020-01-01', perKm: 2.5 }] } },
  });

export const setLocationPermission = (phone: Phone, label: string) =>
  phone.panel((panel) => panel.getByLabel('Location permission').selectOption({ label }));

export const playOuting = (phone: Phone, name: string, fault: DriveFault = 'None') =>
  phone.panel(async (panel) => {
    await panel.getByLabel('GPS fault').selectOption(fault);
    await panel.getByRole('button', { name }).click();
  });

export const waitForArrival = ({ page }: Phone) =>
  expect(page.locator('#panel button', { hasText: 'Drive 2 km' })).toBeEnabled({ timeout: 120_000 });

export async function startFirstTrip(phone: Phone) {
  await phone.press('Start trip');
  await phone.press('Continue');
}

export async function fillInTrip(phone: Phone, fields: Record<string, string> = {}) {
  for (const [label, text] of Object.entries({ From: 'Office', To: 'Plant', Purpose: 'Service', ...fields }))
    await phone.field(label).fill(text);
  await phone.press('Save trip');
}
