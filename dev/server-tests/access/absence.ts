import {
  applyForAbsence,
  getAbsence,
  listAbsences,
  previewAbsence,
  requestAbsenceChange,
  withdrawAbsence,
} from '@hourwell/api/absence';
import { addDays } from '@hourwell/domain/calendar';
import { applyFor } from '../../testing/applyFor';
import { decide } from '../../testing/decide';
import type { TestOrganisation } from '../../testing/TestOrganisation';
import { type AccessCase, accessCase, PRIVATE } from './AccessCase';

const comingWeek = (org: TestOrganisation) => ({
  from: addDays(org.today(), 14),
  to: addDays(org.today(), 20),
});

export function annasApplication(org: TestOrganisation) {
  const { from, to } = comingWeek(org);
  return applyFor(org.as('anna'), from, to, { comment: PRIVATE });
}

const byId = async (org: TestOrganisation) => ({ id: (await annasApplication(org)).id });

export const absenceAccess: AccessCase[] = [
  accessCase(listAbsences, { others: 'own-data', prepare: (org) => annasApplication(org).then(() => ({})) }),
  accessCase(getAbsence, { others: 'refused', prepare: byId }),
  accessCase(previewAbsence, {
    others: 'own-data',
    prepare: (org) => ({ id: 'new', typeId: 'vacation', ...comingWeek(org) }),
  }),
  accessCase(applyForAbsence, {
    others: 'own-data',
    prepare: (org) => ({ id: 'new', typeId: 'vacation', comment: 'Trip', ...comingWeek(org) }),
  }),
  accessCase(withdrawAbsence, { others: 'refused', prepare: byId }),
  accessCase(requestAbsenceChange, {
    others: 'refused',
    async prepare(org) {
      const { id, from, to } = await annasApplication(org);
      await decide(org.as('maria'), 'approve_absence', id);
      return { absenceId: id, id: 'change', kind: 'cancel' as const, from, to, comment: 'New plans' };
    },
  }),
];
