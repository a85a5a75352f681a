import { requestAbsenceChange, withdrawAbsence } from '@hourwell/api/absence';
import type { Absence } from '@hourwell/domain/absence';
import { addDays, type CalendarDate, weekAround } from '@hourwell/domain/calendar';
import { balanceRefusal } from '@hourwell/domain/balances';
import { applyFor } from '../testing/applyFor';
import { decide } from '../testing/decide';
import type { DemoFeature } from './DemoFeature';
import { demoPeople } from './demoPeople';

export const absenceDemo: DemoFeature = {
  story({ org, at, today, start }) {
    const ago = (days: number) => addDays(today, -days);
    /** Monday is day 0. */
    const weekday = (date: CalendarDate, weeksLater: number, day: number) =>
      addDays(weekAround(date).from, weeksLater * 7 + day);

    function applies(
      person: keyof typeof demoPeople,
      on: CalendarDate,
      from: CalendarDate,
      to: CalendarDate,
      more: Parameters<typeof applyFor>[3] = {},
    ) {
      const sketch = demoPeople[person];
      const [employee, manager] = [org.as(person), org.as('manager' in sketch ? sketch.manager : 'maria')];
      let absence: Absence | undefined;
      at(on, '07:40', async () => {
        try {
          absence = await applyFor(employee, from, to, more);
        } catch (error) {
          // The dates follow today, and so now and then fall on a holiday.
          if (!balanceRefusal.is(error, 'no-scheduled-time')) throw error;
        }
      });

      function later(date: CalendarDate, time: string, event: (id: string) => unknown) {
        at(date, time, () => absence && event(absence.id));
        return steps;
      }
      const steps = {
        approved: (date: CalendarDate) =>
          later(date, '10:15', (id) => decide(manager, 'approve_absence', id)),
        rejected: (date: CalendarDate, why: string) =>
          later(date, '10:15', (id) => decide(manager, 'approve_absence', id, 'rejected', why)),
        withdrawn: (date: CalendarDate) =>
          later(date, '12:30', (id) => employee.call(withdrawAbsence, { id })),
        changed: (
          date: CalendarDate,
          kind: 'cancel' | 'sick',
          first: CalendarDate,
          last: CalendarDate,
          comment = '',
        ) =>
          later(date, '08:20', (absenceId) =>
            employee.call(requestAbsenceChange, {
              absenceId,
              id: kind,
              kind,
              from: first,
              to: last,
              comment,
            }),
          ),
      };
      return steps;
    }

    const early = (week: number, day: number) => weekday(start, week, day);
    applies('anna', early(1, 0), early(2, 0), early(2, 4))
      .approved(early(1, 1))
      .changed(early(3, 0), 'sick', early(2, 2), early(2, 3), 'I have a doctor’s certificate.')
      .approved(early(3, 0));
    applies('anna', early(6, 0), early(7, 2), early(7, 2), {
      typeId: 'other',
      fromTime: '15:00',
      comment: 'Dentist',
    }).withdrawn(early(6, 1));
    applies('cia', early(4, 1), early(5, 2), early(5, 2), { typeId: 'flex', fromTime: '15:00' }).approved(
      early(4, 2),
    );
    applies('cia', early(7, 0), early(7, 0), early(7, 2), { typeId: 'sick' }).approved(early(7, 0));

    applies('david', ago(1), ago(1), addDays(today, 3), { typeId: 'sick' }).approved(ago(1));
    applies('greta', ago(30), ago(3), addDays(today, 6)).approved(ago(29));
    applies('henrik', ago(50), ago(20), addDays(today, 70), { typeId: 'parental' }).approved(ago(48));

    const ahead = (week: number, day: number) => weekday(today, week, day);
    applies('anna', ago(12), ahead(2, 0), ahead(2, 2)).rejected(
      ago(11),
      'We commission the new substation that week. Any week after it is fine.',
    );
    applies('anna', ago(6), ahead(6, 0), ahead(6, 4), {
      comment: 'A week in the mountains with the family.',
    }).approved(ago(2));
    applies('bo', ago(4), ahead(4, 0), ahead(4, 4), { comment: 'Cia covers my on-call duty.' });
    applies('elin', ago(15), ahead(3, 0), ahead(3, 3))
      .approved(ago(14))
      .changed(ago(1), 'cancel', ahead(3, 2), ahead(3, 3), 'The trip became shorter.');
  },
};
