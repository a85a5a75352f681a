import { addDays, type CalendarDate } from '@hourwell/domain/calendar';
import type { DemoFeature } from './DemoFeature';
import { demoPeople } from './demoPeople';

/** Anna's statement: her days in Hamburg, a refund, and a lunch that she has already claimed as her own. */
const statement = (today: CalendarDate) =>
  [
    { daysAgo: 16, merchant: 'VARDSHUSET EKEN', amount: 165 },
    { daysAgo: 9, merchant: 'HANSA TAXI HAMBURG', amount: 391.2, euros: 34.4 },
    { daysAgo: 7, merchant: 'HOTEL ALSTERHOF', amount: 3162.7, euros: 278 },
    { daysAgo: 7, merchant: 'FLYGPLATSPARKERING', amount: 540 },
    { daysAgo: 4, merchant: 'BERGS ELMATERIAL', amount: -129 },
  ].map(({ daysAgo, merchant, amount, euros }) => ({
    person: demoPeople.anna.employeeNumber,
    date: addDays(today, -daysAgo),
    merchant,
    amount,
    originalAmount: euros,
    originalCurrency: euros && 'EUR',
  }));

export const cardsDemo: DemoFeature = {
  story({ org, at, today }) {
    at(addDays(today, -3), '06:00', () => org.import({ files: { 'cards.csv': statement(today) } }));
  },
};
