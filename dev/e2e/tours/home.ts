import { syncPunches } from '@hourwell/api/punch';
import { MS_PER_HOUR } from '@hourwell/domain/calendar';
import { createOrganisation, expect } from '../fixtures';
import type { Tour } from './Tour';

export const tour: Tour = async ({ demo, phoneOf, look }) => {
  const anna = await phoneOf(await demo(), 'anna');
  await expect(anna.text('Time report')).toBeVisible();
  await look(anna, 'employee');
  await anna.press('More');
  await look(anna, 'more');

  const org = await createOrganisation({
    people: { anna: { name: 'Anna-Margareta-Wilhelmina Rosenqvist-Hammarlund' } },
  });
  await org
    .as('anna')
    .call(syncPunches, { punches: [{ id: 'in', type: 'in', at: org.now() - 20 * MS_PER_HOUR }] });
  const bo = await phoneOf(org, 'bo');
  await bo.press('Punch in');
  await expect(bo.text('Time report')).toBeVisible();
  await look(bo, 'punched-in');

  const forgetful = await phoneOf(org, 'anna');
  await expect(forgetful.button('Say when you left')).toBeVisible();
  await look(forgetful, 'forgotten-punch');
  await forgetful.press('Say when you left');
  await forgetful.press('Save');
  await look(forgetful, 'punch-time');
  await forgetful.expireSignIn();
  await expect(forgetful.field('Company identifier')).toBeVisible();
  await look(forgetful, 'sign-in');

  await bo.page.keyboard.press('F4');
  await bo.expireSignIn();
  await bo.field('Företags-id').fill('nordvig');
  await bo.press('Logga in');
  await expect(bo.text(/^Inget företag har det id:t/)).toBeVisible();
  await look(bo, 'sign-in-refused-in-swedish');
};
