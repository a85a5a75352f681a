import { createOrganisation, expect } from '../fixtures';
import type { Tour } from './Tour';

export const tour: Tour = async ({ phoneOf, look }) => {
  const phone = await phoneOf(await createOrganisation(), 'anna');
  const set = (label: string, option: string) =>
    phone.panel((panel) => panel.getByLabel(label).selectOption(option));
  await phone.openTab('Expenses');
  await expect(phone.text('No claims yet')).toBeVisible();
  await look(phone, 'no-claims');
  await phone.press('Receipt inbox');
  await expect(phone.text('No receipts waiting')).toBeVisible();
  await look(phone, 'empty-inbox');

  await phone.press('Scan receipt');
  await expect(phone.button('Take photo')).toBeEnabled();
  await look(phone, 'camera');
  for (const step of ['Take photo', 'Add another', 'Take photo']) await phone.press(step);
  await expect(phone.button('Use photo')).toBeEnabled();
  await look(phone, 'review');
  await phone.press('Add another');
  await set('Pointed at', 'dark');
  for (const step of ['Take photo', 'Use photo']) await phone.press(step);
  await expect(phone.button(/^Bistro Linden/i)).toHaveCount(2, { timeout: 90_000 });
  await look(phone, 'inbox');

  await phone
    .button(/^Bistro Linden/i)
    .last()
    .click();
  await expect(phone.field('Amount')).toHaveValue('180.00');
  await look(phone, 'form');
  await phone.back();
  await phone.press(/Could not be read/);
  await expect(phone.text('The receipt could not be read')).toBeVisible();
  await phone.press('Save expense');
  await look(phone, 'unread');

  await set('Camera permission', 'denied');
  await phone.press('Retake');
  await expect(phone.button('Allow the camera')).toBeVisible();
  await look(phone, 'camera-denied');
};
