import { getSchedule } from '@hourwell/api/schedule';
import { monthAround } from '@hourwell/domain/calendar';
import { type AccessCase, accessCase, PRIVATE } from './AccessCase';

export const scheduleAccess: AccessCase[] = [
  accessCase(getSchedule, {
    others: 'own-data',
    async prepare(org) {
      const shift = {
        employeeNumber: 'anna',
        date: org.today(),
        start: '08:00',
        end: '12:00',
        location: PRIVATE,
      };
      await org.import({ files: { 'shifts.csv': [shift] } });
      return monthAround(org.today());
    },
  }),
];
