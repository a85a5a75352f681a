import { syncPunches } from '@hourwell/api/punch';
import { MS_PER_HOUR } from '@hourwell/domain/calendar';
import { type AccessCase, accessCase } from './AccessCase';

export const punchAccess: AccessCase[] = [
  accessCase(syncPunches, {
    others: 'own-data',
    async prepare(org) {
      await org
        .as('anna')
        .call(syncPunches, { punches: [{ id: 'arrived', type: 'in', at: org.now() - MS_PER_HOUR }] });
      return { punches: [{ id: 'left', type: 'out' as const, at: org.now() }] };
    },
  }),
];
