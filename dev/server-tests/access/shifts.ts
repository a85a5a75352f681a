import { cancelShiftRequest, listOpenShifts, requestShift } from '@hourwell/api/shifts';
import { addDays } from '@hourwell/domain/calendar';
import type { TestOrganisation } from '../../testing/TestOrganisation';
import { type AccessCase, accessCase } from './AccessCase';

async function offerShift(org: TestOrganisation) {
  const shift = { employeeNumber: '', date: addDays(org.today(), 3), start: '18:00', end: '22:00' };
  await org.import({ files: { 'shifts.csv': [shift] } });
  const { items } = await org.as('anna').call(listOpenShifts, {});
  return { shiftId: items[0]?.shift.id ?? '' };
}

export const shiftsAccess: AccessCase[] = [
  accessCase(listOpenShifts, { others: 'shared', prepare: (org) => offerShift(org).then(() => ({})) }),
  accessCase(requestShift, { others: 'own-data', prepare: offerShift }),
  accessCase(cancelShiftRequest, {
    others: 'refused',
    async prepare(org) {
      const input = await offerShift(org);
      await org.as('anna').call(requestShift, input);
      return input;
    },
  }),
];
