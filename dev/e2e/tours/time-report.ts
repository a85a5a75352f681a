import { expect } from '../fixtures';
import type { Guide, Tour } from './Tour';

async function timeTabOf({ demo, phoneOf }: Guide, person: string) {
  const phone = await phoneOf(await demo(), person);
  await phone.openTab('Time');
  await expect(phone.button('Submit period')).toBeVisible();
  return phone;
}

export const tour: Tour = async (guide) => {
  const { demo, phoneOf, look } = guide;
  const anna = await timeTabOf(guide, 'anna');
  await look(anna, 'day-mode');
  await anna.press('Add row');
  await anna.field('Hours worked').fill('25');
  await anna.press('Save');
  await look(anna, 'row');
  await anna.back();
  await anna.press('Submit period');
  await expect(anna.text('Change in flex')).toBeVisible();
  await look(anna, 'review');
  await anna.back();
  await anna.press('Previous period');
  await anna.page
    .getByRole('radio', { name: /\d:\d\d$/ })
    .last()
    .click();
  await look(anna, 'earlier');

  const bo = await timeTabOf(guide, 'bo');
  await look(bo, 'period-mode');
  await bo.press('Add column');
  await look(bo, 'new-column');

  const cia = await timeTabOf(guide, 'cia');
  await look(cia, 'discrepancy-mode');
  const punched = cia.button(/Punched/);
  await ((await punched.count()) ? punched : cia.button(/As scheduled/)).first().click();
  await look(cia, 'day');
  await cia.press('Add deviation');
  await look(cia, 'deviation');

  const maria = await phoneOf(await demo(), 'maria');
  await maria.open('Tasks');
  await expect(maria.button(/Shift request/).first()).toBeVisible();
  // Early on the first of a month, nobody has submitted yet.
  if ((await maria.button(/Time report/).count()) === 0) return;
  await maria
    .button(/Time report/)
    .first()
    .click();
  await expect(maria.text('Worked')).toBeVisible();
  await look(maria, 'approval');
};
