import { addClaimTrips, listClaimableTrips } from '@hourwell/api/claims';
import {
  addDays,
  addMonths,
  type CalendarDate,
  datesIn,
  isoWeekday,
  monthAround,
} from '@hourwell/domain/calendar';
import { claimSettingsSchema } from '@hourwell/domain/claims';
import { moneyOfProduct } from '@hourwell/domain/money';
import { uploadDrawnReceipt } from '../receipts/uploadDrawnReceipt';
import { claimant } from '../testing/claimant';
import { decide } from '../testing/decide';
import type { TestOrganisation } from '../testing/TestOrganisation';
import type { DemoFeature, DemoStory } from './DemoFeature';

const USUAL_RATES = { EUR: 11.2, NOK: 0.96, DKK: 1.5, GBP: 13.1, USD: 10.3 };

interface Purchase {
  date: CalendarDate;
  merchant: string;
  item: [name: string, price: number];
  vatRate: number;
  category: string;
  inGermany?: boolean;
  cardTxId?: string;
  note?: string;
}

type Heading = Parameters<ReturnType<typeof claimant>['newClaim']>[0];

async function draftClaim(
  org: TestOrganisation,
  person: string,
  heading: Heading,
  purchases: Purchase[] = [],
) {
  const steps = claimant(org.as(person), org.today());
  const id = await steps.newClaim(heading);
  for (const { item, vatRate, inGermany, ...entry } of purchases) {
    const [country, currency] = inGermany ? (['DE', 'EUR'] as const) : (['SE', 'SEK'] as const);
    const { date, merchant } = entry;
    const receipt = await uploadDrawnReceipt(org, person, {
      date,
      merchant,
      country,
      vatRate,
      items: [item],
    });
    const amount = moneyOfProduct([item[1]], currency);
    const vat = moneyOfProduct([item[1], vatRate / (100 + vatRate)], currency);
    await steps.addExpense(id, { ...entry, amount, vat, receiptId: receipt.id });
  }

  async function submit({ withTrips = false } = {}) {
    const { trips } = await steps.call(listClaimableTrips, { id });
    if (withTrips && trips.length > 0)
      await steps.call(addClaimTrips, { id, tripIds: trips.map((trip) => trip.id) });
    await steps.submit(id);
  }
  return { id, submit };
}

function approvedClaims({ org, at, start, today }: DemoStory) {
  for (const month of [start, addMonths(start, 1)].map(monthAround)) {
    const title = `Mileage in ${new Date(month.from).toLocaleString('en', { month: 'long', timeZone: 'UTC' })}`;
    at(addDays(month.to, 2), '09:30', async () => {
      const claim = await draftClaim(org, 'anna', { ...month, title, destination: 'Uppsala county' });
      await claim.submit({ withTrips: true });
      await decide(org.as('maria'), 'approve_claim', claim.id);
    });
  }

  const date = addDays(today, -16);
  at(date, '16:45', async () => {
    const claim = await draftClaim(org, 'anna', { title: 'Safety course', destination: 'Västerås' }, [
      { date, merchant: 'Mälarpendeln', item: ['Tur och retur', 318], vatRate: 6, category: 'transport' },
      { date, merchant: 'Värdshuset Eken', item: ['Dagens lunch', 165], vatRate: 12, category: 'meals' },
    ]);
    await claim.submit();
    await decide(org.as('maria'), 'approve_claim', claim.id);
  });
}

function draftFromHamburg({ org, at, today }: DemoStory) {
  const [from, to] = [addDays(today, -9), addDays(today, -7)];
  at(addDays(today, -2), '08:30', async () => {
    const hotel = (await claimant(org.as('anna'), to).unmatched()).find(({ merchant }) =>
      merchant.startsWith('HOTEL'),
    );
    const heading = {
      title: 'Wind energy fair',
      from,
      to,
      destination: 'Hamburg',
      purpose: 'Meeting turbine suppliers',
    };
    const abroad = { inGermany: true, vatRate: 7 };
    await draftClaim(org, 'anna', heading, [
      { ...abroad, date: from, merchant: 'Hansa Taxi', item: ['Stadtfahrt', 34.4], category: 'transport' },
      {
        ...abroad,
        date: addDays(from, 1),
        merchant: 'Kontor Bistro',
        item: ['Abendessen', 42.5],
        category: 'meals',
      },
      {
        ...abroad,
        date: to,
        merchant: 'Hotel Alsterhof',
        item: ['Zimmer', 278],
        category: 'lodging',
        cardTxId: hotel?.id,
      },
    ]);
  });
}

function claimsOfColleagues({ org, at, today }: DemoStory) {
  const [date, to] = [addDays(today, -5), addDays(today, -1)];
  at(to, '16:10', async () => {
    const heading = {
      title: 'Service round',
      from: addDays(to, -7),
      to,
      destination: 'Enköping',
      purpose: 'Yearly service',
    };
    const claim = await draftClaim(org, 'bo', heading, [
      {
        date,
        merchant: 'Bergs Elmaterial',
        item: ['Säkringar 10 st', 412],
        vatRate: 25,
        category: 'supplies',
      },
      {
        date: to,
        merchant: 'Stadskrogen',
        item: ['Lunch x 3', 465],
        vatRate: 12,
        category: 'entertainment',
        note: 'With the plant’s two operators',
      },
    ]);
    await claim.submit({ withTrips: true });
  });

  at(date, '17:00', async () => {
    const claim = await draftClaim(org, 'cia', { title: 'Customer dinner', destination: 'Uppsala' }, [
      { date, merchant: 'Stadskrogen', item: ['Middag x 4', 1860], vatRate: 12, category: 'entertainment' },
    ]);
    await claim.submit();
    await decide(org.as('maria'), 'approve_claim', claim.id, 'rejected', 'Please add who took part.');
  });
}

export const claimsDemo: DemoFeature = {
  settings: {
    claims: {
      mileagePayrollCode: '9110',
      categories: claimSettingsSchema.parse({}).categories.map((category, index) => ({
        ...category,
        receiptFree: category.id === 'parking',
        payrollCode: String(9210 + index),
      })),
    },
  },
  files: ({ start, today }) => ({
    'rates.csv': datesIn({ from: start, to: today })
      .filter((date) => isoWeekday(date) <= 5)
      .flatMap((date, day) =>
        Object.entries(USUAL_RATES).map(([currency, rate]) => ({
          date,
          currency,
          rate: (rate * (1 + Math.sin(day / 9) / 80)).toFixed(4),
        })),
      ),
  }),
  story: (story) => [approvedClaims, draftFromHamburg, claimsOfColleagues].forEach((tell) => tell(story)),
};
