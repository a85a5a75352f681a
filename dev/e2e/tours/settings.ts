import { expect } from '../fixtures';
import type { Tour } from './Tour';

export const tour: Tour = async ({ demo, phoneOf, look }) => {
  const elin = await phoneOf(await demo(), 'elin');
  await elin.open('Settings');
  await look(elin, 'settings');
  await elin.press('Sign out');
  await look(elin, 'sign-out');
  await elin.press('Cancel');
  await elin.press(/^Elin/);
  await expect(elin.text('Employee number')).toBeVisible();
  await look(elin, 'my-details');
};
