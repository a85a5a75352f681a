import type { PersonSketch } from '../testing/TestOrganisation';

const rostered = { week: [], daysPerWeek: 5, hoursPerWeek: 38 };
const fourDays = { week: Array<string>(4).fill('08:00-16:30 30') };

/** The staff of Nordvik Energi. The first six are the test logins. */
export const demoPeople = {
  anna: { employeeNumber: '1001', name: 'Anna Lindqvist', hired: '2019-08-12' },
  bo: { employeeNumber: '1002', name: 'Bo Ekström', reportingMode: 'period', hired: '2021-02-01' },
  cia: { employeeNumber: '1003', name: 'Cia Åkesson', reportingMode: 'discrepancy', hired: '2016-05-09' },
  rolf: { employeeNumber: '1004', name: 'Rolf Haddad', hired: '2022-10-03', ...rostered },
  maria: {
    employeeNumber: '1005',
    name: 'Maria Sjöberg',
    role: 'admin',
    manager: 'olof',
    reportingMode: 'discrepancy',
  },
  olof: {
    employeeNumber: '1006',
    name: 'Olof Nyberg',
    role: 'admin',
    manager: 'maria',
    reportingMode: 'discrepancy',
  },
  sara: { employeeNumber: '1007', name: 'Sara Virtanen', hired: '2023-01-16', ...rostered },
  david: { employeeNumber: '1008', name: 'David Okafor', reportingMode: 'discrepancy' },
  elin: {
    employeeNumber: '1009',
    name: 'Elin Rosenqvist-Hammarlund',
    reportingMode: 'discrepancy',
    ...fourDays,
  },
  farid: { employeeNumber: '1010', name: 'Farid Rahimi', manager: 'olof', reportingMode: 'discrepancy' },
  greta: { employeeNumber: '1011', name: 'Greta Öhman', manager: 'olof', reportingMode: 'discrepancy' },
  henrik: { employeeNumber: '1012', name: 'Henrik Dahl', manager: 'olof', reportingMode: 'discrepancy' },
} satisfies Record<string, PersonSketch>;
