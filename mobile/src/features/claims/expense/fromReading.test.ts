import { createFormat } from '../../../i18n/createFormat';
import { expenseValuesSchema, startingValues } from './expenseValues';
import { differingTotal, fillingFrom } from './fromReading';

const format = createFormat('sv', 'Europe/Stockholm', 2026);
const euros = (minor) => ({ minor, currency: 'EUR' });
const fields = {
  merchant: 'Kahvila',
  date: '2026-03-01',
  total: euros(1750),
  vat: euros(215),
  currency: 'EUR',
};
const blank = startingValues(
  { receiptId: 'r', claimId: 'c' },
  { currency: 'SEK', today: '2026-03-02', format },
);

function filled(typed, read = fields) {
  const values = { ...blank, ...typed, settled: Object.keys(typed) };
  return { ...values, ...fillingFrom(read, values, format) };
}

test('a reading fills in what was not typed, also around a field that was emptied on purpose', () => {
  expect(filled({ merchant: 'Lunch', vat: '' })).toMatchObject({
    merchant: 'Lunch',
    vat: '',
    date: '2026-03-01',
    amount: '17,50',
    currency: 'EUR',
  });
});

test('a typed amount gets the receipt’s currency only if it is the receipt’s amount', () => {
  expect(filled({ amount: '17.5' })).toMatchObject({ currency: 'EUR', vat: '2,15' });
  const converted = filled({ amount: '198' });
  expect(converted).toMatchObject({ currency: 'SEK', vat: '' });
  expect(differingTotal({ fields, unsure: [] }, converted)).toEqual(euros(1750));
});

test('another receipt takes away what the first one filled in', () => {
  expect(fillingFrom({ ...fields, vat: null }, filled({}), format).vat).toBe('');
});

test.each([
  [{}, { ...fields, total: euros(-1750), vat: euros(-215) }],
  [{ refund: true }, fields],
  [{ amount: '-17,5' }, fields],
])('a refund is saved with a negative amount and VAT: %o', (typed, read) => {
  const entry = expenseValuesSchema.parse(filled({ category: 'meals', ...typed }, read));
  expect(entry).toMatchObject({ amount: euros(-1750), vat: euros(-215) });
});

test.each([
  [{ amount: '1,234' }, ['amount']],
  [{ amount: '0' }, ['amount']],
  [{ vat: '18' }, ['vat']],
  [{ vat: '25%' }, ['vat']],
  [{ merchant: ' ', date: null, category: null }, ['date', 'merchant', 'category']],
])('%o has its error beside %s', (typed, paths) => {
  const { error } = expenseValuesSchema.safeParse(filled({ category: 'meals', ...typed }));
  expect(error.issues.map(({ path }) => path.join('.'))).toEqual(paths);
});
