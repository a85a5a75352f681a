import { syncPunches } from '@hourwell/api/punch';
import { addDays } from '@hourwell/domain/calendar';
import { applyFor } from '../testing/applyFor';
import { decide } from '../testing/decide';
import { createOrganisation, expect, test } from './fixtures';

test('colleagues stand in four groups, with no reason shown, and can be searched', async ({ phoneOf }) => {
  const org = await createOrganisation({
    people: {
      anna: { name: 'Anna Öberg' },
      bo: { name: 'Bo Ek' },
      cia: { name: 'Cia Alm' },
      rolf: { name: 'Rolf Berg' },
      eva: { name: 'Eva Lund', week: [], daysPerWeek: 5, hoursPerWeek: 40 },
    },
  });
  for (const [person, typeId] of Object.entries({ anna: 'vacation', bo: 'sick', cia: 'parental' })) {
    const { id } = await applyFor(org.as(person), org.today(), addDays(org.today(), 10), {
      typeId,
      comment: 'Private reason',
      acceptsUnpaid: true,
    });
    await decide(org.as('maria'), 'approve_absence', id);
  }
  await org.as('rolf').call(syncPunches, { punches: [{ id: 'in', type: 'in', at: org.now() }] });

  const olof = await phoneOf(org, 'olof');
  await olof.open('Colleagues');
  const app = olof.page.locator('#root');
  await expect(app).toContainText(
    /Rolf Berg.*Off sick.*Bo Ek.*On vacation.*Anna ÖbergUntil .*Other absence.*Cia Alm/,
  );
  await expect(app).not.toContainText(/Eva Lund|Private reason|Parental/);
  await expect(olof.text(/^Until/)).toHaveCount(1);

  await olof.page.getByRole('searchbox').fill('oberg');
  await expect(olof.text('Bo Ek')).toBeHidden();
  await expect(olof.text('Anna Öberg')).toBeVisible();
  await olof.page.getByRole('radio', { name: 'At work' }).click();
  await expect(olof.text('No colleague found')).toBeVisible();
  await olof.press('Show everyone');
  await expect(olof.text('Bo Ek')).toBeVisible();
});
