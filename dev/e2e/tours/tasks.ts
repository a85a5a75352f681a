import { createOrganisation, expect } from '../fixtures';
import type { Tour } from './Tour';

export const tour: Tour = async ({ demo, phoneOf, look }) => {
  const maria = await phoneOf(await demo(), 'maria');
  await maria.press(/^Notifications/);
  await expect(maria.button('Mark all as read')).toBeVisible();
  await look(maria, 'notifications');
  await maria.back();
  await maria.open('Tasks');
  await expect(maria.text('Coming up')).toBeVisible();
  await look(maria, 'inbox');
  await maria.press(/^Elin .* Absence/);
  await expect(maria.button('Approve')).toBeVisible();
  await look(maria, 'cancellation');
  await maria.back();
  await maria.press(/^Bo Ekström Absence/);
  await expect(maria.button('Approve')).toBeVisible();
  await look(maria, 'absence');
  await maria.press('Reject');
  await look(maria, 'reject');

  const anna = await phoneOf(await createOrganisation(), 'anna');
  await anna.press('Notifications');
  await expect(anna.text('No notifications')).toBeVisible();
  await look(anna, 'no-notifications');
  await anna.press('Open tasks');
  await expect(anna.text('Nothing to do')).toBeVisible();
  await look(anna, 'empty');
};
