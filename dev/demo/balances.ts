import { leaveYearOf } from '@hourwell/domain/balances';
import { addDays, addMonths } from '@hourwell/domain/calendar';
import type { DemoFeature } from './DemoFeature';
import { demoPeople } from './demoPeople';

const { anna, bo, cia } = demoPeople;

export const balancesDemo: DemoFeature = {
  settings: {
    balances: {
      policies: {
        energiavtalet: { preset: 'SE', flex: { max: 40, min: -20, overflow: 'comp' }, comp: { max: 60 } },
      },
    },
    holidays: {
      calendars: {
        sweden: {
          country: 'SE',
          closed: [
            { date: '01-05', from: '12:00', name: 'Epiphany Eve' },
            { date: '04-30', from: '12:00', name: 'Valborgsmässoafton' },
          ],
        },
      },
    },
  },

  files({ start }) {
    const year = leaveYearOf(start, { yearStart: '04-01' });
    const everyone = Object.values(demoPeople).flatMap(({ employeeNumber: person }, index) => [
      { person, balance: 'vacation', amount: 12 + (index % 4), granted: 25 },
      { person, balance: 'flex', amount: ['6:20', '-2:15', '39:30'][index] ?? `${index}:${10 + index * 3}` },
    ]);
    return {
      'opening-balances.csv': [
        ...everyone,
        { person: anna.employeeNumber, balance: 'vacation', amount: 2, leaveYear: year - 5 },
        { person: anna.employeeNumber, balance: 'vacation', amount: 4, leaveYear: year - 1 },
        { person: anna.employeeNumber, balance: 'comp', amount: '5:30' },
        { person: anna.employeeNumber, balance: 'overtime', amount: 31 },
        { person: bo.employeeNumber, balance: 'vacation', amount: 5, leaveYear: year - 2 },
        { person: cia.employeeNumber, balance: 'comp', amount: 52 },
        { person: cia.employeeNumber, balance: 'overtime', amount: 152 },
      ],
    };
  },

  story({ org, at, start }) {
    const date = addDays(addMonths(start, 1), 14);
    const fromPayroll = { date, author: 'Karin Holm' };
    at(date, '14:00', () =>
      org.import({
        files: {
          'adjustments.csv': [
            {
              ...fromPayroll,
              person: anna.employeeNumber,
              balance: 'flex',
              kind: 'correction',
              amount: '1:30',
              reason: 'Safety course missing from the opening balance',
            },
            {
              ...fromPayroll,
              person: cia.employeeNumber,
              balance: 'comp',
              kind: 'payout',
              amount: 8,
              reason: 'Paid out on request',
            },
          ],
        },
      }),
    );
  },
};
