import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { calendarDateSchema } from '../calendar';
import { moneySchema } from '../money';
import { NO_RECEIPT_FIELDS } from '../receipts';
import { extractFields } from './extractFields';
import * as languages from './languages';
import { typeset } from './typeset.fixture';

const today = '2026-06-01';
const read = (...rows) => extractFields(typeset(rows.join('\n')), { today, homeCurrency: 'SEK' });

const SWEDEN = 'Org.nr 556000-0000';
const BRITAIN = 'VAT No GB999000000';
const AMERICA = 'Austin, TX 78701';

describe('the date', () => {
  test.each([
    [SWEDEN, '2026-03-04'],
    [SWEDEN, '26-03-04'],
    [SWEDEN, '260304 12:41'],
    [SWEDEN, 'Datum 20260304'],
    [SWEDEN, 'DATUM:260304 TID:1241'],
    [SWEDEN, '04/03/26'],
    [SWEDEN, '04 0326 10:32'],
    [SWEDEN, '141  2 99  04 03 26 10:32'],
    [BRITAIN, '12:41  04~03-26'],
    [SWEDEN, '4 mars 2026'],
    [SWEDEN, '2026-03-0412:41'],
    [BRITAIN, '04/03/2026'],
    [BRITAIN, '04/03/202612:41'],
    [BRITAIN, '04/03/2612:41'],
    [BRITAIN, '04.03.2612.41'],
    [BRITAIN, '12:4104/03/26'],
    [BRITAIN, '12:41:0904MAR2026'],
    [BRITAIN, 'O4/O3/2O26'],
    [BRITAIN, '84/83/2826'],
    [BRITAIN, '4th March 2026'],
    [BRITAIN, '04-MAR-26'],
    [BRITAIN, "04Mar'26 12:41"],
    [BRITAIN, 'Date 0403/2026'],
    [AMERICA, '03/04/2026'],
    [AMERICA, '3/4/26'],
    [AMERICA, '03/04/267:45 PM'],
    [AMERICA, 'Mar 4, 2026'],
    [AMERICA, 'Mar0426 06:35PM'],
    [AMERICA, 'HAR.04,2026'],
    [AMERICA, "#02 MAR.04 '26"],
    [AMERICA, '#1  Mar 04.26 04:55 PM'],
    [AMERICA, 'WED MAR 04 20:49:53 2026'],
  ])('under "%s" written %s is 4 March', (country, printed) => {
    expect(read(country, printed).fields.date).toBe('2026-03-04');
  });

  test.each([
    'Expires 05/26',
    'Valid until 31/05/2026',
    'Card exp date 2026-05-31',
    'Return by 01/04/2026',
    'Arrival 02/03/2026 15:10',
    'Offer ends 24/12/2026',
  ])('is not taken from "%s"', (other) => {
    expect(read(BRITAIN, other, '04/03/26', 'Total  9.00').fields.date).toBe('2026-03-04');
  });

  test.each([
    ['beside a due date', ['Fakturadatum 2026-03-04  Förfallodatum 2026-04-03']],
    ['beside a return date', ['04.03.2026  Öppet köp till 03.04.2026']],
    ['beside a card’s expiry', ['2026-03-04  Giltigt 08/29']],
    ['the end of a stay', ['Ankomst 2026-03-02  Avresa 2026-03-04', '2026-03-02  Logi  900,00']],
    ['the end of a parking', ['Infart 2026-03-03 19:02', 'Utfart 2026-03-04 08:12']],
    ['the only one, at the entry', ['Infart 2026-03-04 08:12']],
    ['that of a ticket’s purchase', ['Datum 2026-03-04', 'Avresa 2026-03-20']],
  ])('is sure when it is %s', (_, rows) => {
    const { fields, unsure } = read(SWEDEN, ...rows);
    expect(fields.date).toBe('2026-03-04');
    expect(unsure).not.toContain('date');
  });

  test('follows a month that is spelled out, against the country’s order', () => {
    expect(read(BRITAIN, 'March 4, 2026', '3/4/26 9:41 PM').fields.date).toBe('2026-03-04');
  });

  test('is unsure when countries with different orders fit about equally', () => {
    expect(read('Date 04/03/2026', 'Latte  $9.00', 'Total  $9.00').unsure).toContain('date');
  });

  test('has the later year when its two printings differ', () => {
    expect(read(BRITAIN, '4 March 2026', 'Date 04/03/2020 12:41').fields.date).toBe('2026-03-04');
  });

  test('has the year that is printed most often', () => {
    expect(read(BRITAIN, '04/03/25 12:41', '04.03.25 - 04.03.26').fields.date).toBe('2025-03-04');
  });

  test.each(['16 Ju1 25 20:16', "Ju116'25 08:15PM"])('is in July in "%s"', (printed) => {
    expect(read(printed).fields.date).toBe('2025-07-16');
  });

  test.each([
    [AMERICA, '0B/22/2025', '2025-08-22'],
    ['75004 Paris', '22 juin 2025', '2025-06-22'],
    ['75004 Paris', '22 juillet 2025', '2025-07-22'],
  ])('under "%s" written %s is %s', (country, printed, date) => {
    expect(read(country, printed).fields.date).toBe(date);
  });

  test('is left empty when only the card’s expiry is printed', () => {
    expect(read('Total  9.00', 'Exp 01/05/26').fields.date).toBeNull();
  });

  test('is swapped, and unsure, when the customary reading lies in the future', () => {
    const { fields, unsure } = read(BRITAIN, 'Date 05/11/2026');
    expect(fields.date).toBe('2026-05-11');
    expect(unsure).toContain('date');
  });

  test('is unsure when day and month can be swapped and the country is unknown', () => {
    expect(read('Date 04/03/2026').unsure).toContain('date');
    expect(read('Date 24/03/2026').unsure).not.toContain('date');
  });

  test('has the day first when the country is unknown, unless the other reading is recent', () => {
    expect(read('Date 04/03/2026').fields.date).toBe('2026-03-04');
    expect(read('Date 06/01/2026').fields.date).toBe('2026-06-01');
  });

  test('is unsure when it is more than a year ago', () => {
    expect(read(SWEDEN, '2020-03-04').unsure).toContain('date');
  });
});

describe('the merchant', () => {
  test.each([
    ['under a title', ['*** KVITTO ***', 'Kopia', 'Bistro Linden']],
    ['after a greeting', ['Välkommen till Bistro Linden!']],
    ['above its company', ['Bistro Linden', 'Matglädje i Solna AB']],
    ['beside its number', ['Bistro Linden (556000-0000)']],
    ['beside its street', ['Bistro Linden Storgatan 14']],
    ['under an order number', ['Your order number is', '264', 'Bistro Linden']],
    ['after a misread greeting', ['Demo System', 'Nelcome to Bistro Linden']],
    ['under an advertisement', ['For a chance to win', 'see our survey', 'Bistro Linden']],
    ['beside its telephone', ['Bistro Linden, puhelin 010 000 0000']],
  ])('is found %s', (_, head) => {
    expect(read(...head, SWEDEN, 'Totalt  90,00').fields.merchant).toBe('Bistro Linden');
  });

  test.each([
    'Netto',
    '7-Eleven',
    'H&M',
    'OKQ8',
    'Bar Central',
    'Mill Lane Bakery',
    '1901 Brewing Company',
    'Olle:s',
    'Chick Inn',
    'Sunset Drive-In',
  ])('may be called %s', (name) => {
    expect(read(name, 'Storgatan 14', SWEDEN, 'Totalt  90,00').fields.merchant).toBe(name);
  });

  test('may run over two rows', () => {
    expect(read('Lindqvist Färg &', 'Tapet', SWEDEN, 'Totalt  90,00').fields.merchant).toBe(
      'Lindqvist Färg & Tapet',
    );
  });

  test.each([
    [['Restaurang', 'Linden'], 'Restaurang Linden'],
    [['Linden', 'Thai Cuisine'], 'Linden Thai Cuisine'],
    [['Linden', 'of Solna'], 'Linden of Solna'],
    [['Linden', 'Store 5451'], 'Linden'],
    [['Linden # QC-12'], 'Linden'],
    [['Linden Gri11'], 'Linden Grill'],
  ])('printed as %j is %s', (head, name) => {
    expect(read(...head, 'Storgatan 14', SWEDEN, 'Totalt  90,00').fields.merchant).toBe(name);
  });

  test.each([
    ['stacked in a logo', ['GREEN', 'LINDEN'], [], 'GREEN LINDEN'],
    ['misread in the logo', ['Lindcn Hause'], ['Linden House'], 'Linden House'],
    ['much like an item', ['Manor'], ['Nygatan 5', 'Major headphones'], 'Manor'],
    ['short in the logo', ['Linden'], ['Linden Kitchen'], 'Linden Kitchen'],
  ])('is whole when it is %s', (_, logo, plain, name) => {
    const phrases = typeset([...logo, ...plain, 'Storgatan 14', SWEDEN, 'Totalt  90,00'].join('\n')).map(
      (phrase) => (logo.includes(phrase.text) ? { ...phrase, height: 48, y: 2 * phrase.y - 60 } : phrase),
    );
    expect(extractFields(phrases, { today, homeCurrency: 'SEK' }).fields.merchant).toBe(name);
  });

  test.each([
    ['over its address', ['Linden', '12 Mill Mews, Austin']],
    ['over its telephone', ['Linden', '(512) 555-0100']],
    ['in its thanks', ['Thank you for dining at Linden']],
  ])('is found at the foot, %s', (_, foot) => {
    expect(read('Check #42', 'Soup  9.00', 'No onions', 'Total  9.00', ...foot).fields.merchant).toBe(
      'Linden',
    );
  });

  test.each([AMERICA, 'SE1 9ZZ', '2 Skruvar'])('is not "%s"', (row) => {
    expect(read('12 Mill Street', row, 'Total  9.00').fields.merchant).toBeNull();
  });

  test('is the company at the foot when the logo cannot be read', () => {
    expect(read('Storgatan 14', SWEDEN, 'Totalt  90,00', 'Matglädje AB').fields.merchant).toBe(
      'Matglädje AB',
    );
  });

  test('is the web site when no name is printed', () => {
    expect(read('Gamla Landsvägen 6', SWEDEN, 'Totalt  90,00', 'www.linden.se').fields.merchant).toBe(
      'Linden',
    );
  });

  test('is not the currency over the price column', () => {
    expect(read('Storgatan 14', SWEDEN, 'SEK', 'Totalt SEK  90,00').fields.merchant).toBeNull();
  });

  test('is not the customer under the title', () => {
    const rows = [
      'Kedai Melati',
      '5 Jalan Besar, Selangor',
      'TAX INVOICE',
      'Nordvik Sdn Bhd',
      'Total  RM 9.00',
    ];
    expect(read(...rows).fields.merchant).toBe('Kedai Melati');
  });

  test('loses marks that its language does not have', () => {
    expect(read('The Cøpper Kettle', BRITAIN, 'Total  9.00').fields.merchant).toBe('The Copper Kettle');
  });
});

test.each([[[]], [['Meeting room', 'Please close the door']]])('%j is no receipt', (rows) => {
  expect(read(...rows)).toEqual({ fields: NO_RECEIPT_FIELDS, unsure: [] });
});

test('any amount in any customary notation is read back exactly', () => {
  const notation = fc.constantFrom(['', ','], ['', '.'], [' ', ','], ['.', ','], [',', '.'], ["'", '.']);
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 999_999_999 }),
      fc.nat(7),
      notation,
      (digits, shift, [group, mark]) => {
        const minor = Math.ceil(digits / 10 ** shift);
        const [units, cents] = (minor / 100).toFixed(2).split('.');
        const printed = units.replace(/\B(?=(\d{3})+$)/g, group) + mark + cents;
        expect(read(`Totalt  ${printed}`).fields.total.minor).toBe(minor);
      },
    ),
    { seed: 5, numRuns: 200 },
  );
});

test('any text gives fields that can be stored, or none', () => {
  const words = Object.values(languages).flatMap((language) =>
    Object.values(language.words).join(', ').split(', '),
  );
  const token = fc.oneof(
    fc.constantFrom(...words),
    fc.constantFrom('Total', 'Moms', 'Cash', 'Change', 'JPY', 'KWD', 'constructor'),
    fc.stringMatching(/^-?\d{1,14}[.,]\d\d$/),
    fc.stringMatching(/^[\d .,:/%-]{1,16}$/),
    fc.string({ unit: 'binary' }),
  );
  const row = fc.array(token, { maxLength: 4 }).map((tokens) => tokens.join('  '));
  fc.assert(
    fc.property(fc.array(row, { maxLength: 25, size: 'max' }), (rows) => {
      const { fields, unsure } = read(...rows);
      for (const amount of [fields.total, fields.vat].filter(Boolean)) {
        expect(moneySchema.parse(amount).currency).toBe(fields.currency);
      }
      if (fields.date) expect(calendarDateSchema.parse(fields.date) <= '2026-06-02').toBe(true);
      expect(unsure.filter((field) => fields[field] === null)).toEqual([]);
    }),
    { seed: 5, numRuns: 200 },
  );
});
