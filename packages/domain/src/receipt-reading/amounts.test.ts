import { describe, expect, test } from 'vitest';
import { money } from '../money';
import { extractFields } from './extractFields';
import { typeset } from './typeset.fixture';

/** Rows are separated by ` / `, and columns by two spaces. */
const read = (rows, homeCurrency = 'SEK') =>
  extractFields(typeset(`Linden\n${rows.replaceAll(' / ', '\n')}`), { today: '2026-06-01', homeCurrency });

describe('the total', () => {
  test.each([
    ['180,00', 18000],
    ['180.00', 18000],
    ['180, 00', 18000],
    ['180:-', 18000],
    ['180,-', 18000],
    ['180 kr', 18000],
    ['180', 18000],
    ['kr180,00', 18000],
    ['18O,0C', 18000],
    ['1O8,00', 10800],
    ['180:00', 18000],
    ['3 038,14', 303814],
    ['3.038,14', 303814],
    ['3,038.14', 303814],
    ["3'038.14", 303814],
    ['3 038 kr', 303800],
    ['1 203 038,14', 120303814],
    ['.......180,00', 18000],
    ['------180,00', 18000],
  ])('written %s is read', (printed, minor) => {
    expect(read(`Totalt  ${printed}`).fields.total).toEqual(money(minor, 'SEK'));
  });

  test.each([
    ['the subtotal', 'Delsumma  200,00 / Rabatt  -20,00 / Totalt  180,00'],
    ['a total before the discount', 'Summa  200,00 / Rabatt  20,00 / Summa  180,00'],
    ['cash or change', 'Totalt  180,00 / Kontant  500,00 / Växel  320,00'],
    ['the total tendered', 'Total  180.00 / Total paid  200.00 / Change due  20.00'],
    ['the total tendered in Sweden', 'Org.nr 556000-0000 / Total  180.00 / Total tendered  200.00'],
    ['the total saved', 'Total  180.00 / Total savings  250.00'],
    ['the total VAT', 'Total incl. VAT  180.00 / Total VAT  36.00 / Total excl. VAT  144.00'],
    ['a net total', 'Net total  144.00 / VAT  36.00 / Total  180.00'],
    ['a net amount printed last', 'Total  180.00 / Net amount  144.00 / VAT  36.00'],
    ['the total of one part', 'Food total  120.00 / Drinks total  60.00 / Total  180.00'],
    ['one of two payments', 'Totalt  180,00 / Presentkort  100,00 / Kort  80,00 / Belopp  80,00'],
    ['a settled balance', 'Total  180.00 / Visa  -180.00 / Balance due  0.00'],
    ['a bonus balance', 'Totalt  180,00 / Totalt bonusgrundande  4 512,00'],
    ['an item called Total', 'Colgate Total tandkräm  30,00 / Schampo  150,00 / Kort  180,00'],
    ['a count on the same row', 'Pant  900.00 / Total qty 12  Total  180.00'],
    ['the VAT on the same row', 'Totalt 180,00  Varav moms 36,00'],
    ['a number of items', 'Total items  12 / Total  180.00'],
    ['an amount in another currency', 'Org.nr 556000-0000 / Totalt SEK  180,00 / Totalt EUR  16,20'],
    ['an amount in euros', 'Org.nr 556000-0000 / Total in Euro  *216,20 / Totalt SEK  *180,00'],
    ['a total before unknown taxes', 'Net total  170.00 / State  8.00 / City  2.00 / Total  180.00'],
    ['a remark in brackets', 'Total  180.00 (+0.05)'],
    ['the sum before a void', 'Subtotal  200.00 / Void  -20.00 / Amt due  180.00'],
    ['what is left of a date', 'Biljett  180,00 / CG.02.26 15:46'],
    [
      'an item, when it is called a balance',
      'Salmon  90.00 / Tare  .01 / Apples  89.07 / Tax .93  Bal  180.00',
    ],
  ])('is not %s', (_, rows) => {
    expect(read(rows).fields.total).toEqual(money(18000, 'SEK'));
  });

  test.each([
    ['cash rounding', 'Summa  179,60 / Öresavrundning  0,40 / Att betala  180,00'],
    ['rounding down', 'Summa  180,40 / Avrundning  0,40- / Kontant  180,00'],
    [
      'rounding that shows only in the change',
      'Totalt  179,60 / Avrundning  0,40 / Kontant  200,00 / Växel  20,00',
    ],
    ['rounding without a leading zero', 'Total  179.98 / Rounding  .02 / Rounding  180.00'],
    ['rounding that cannot be read', 'Subtotal  179.98 / Total  179.98 / Total  180.00'],
    ['a charge of unknown name', 'Ramen  160.00 / Total  160.00 / Cover  20.00 / Total to pay  180.00'],
    [
      'a voluntary tip',
      'Subtotal  150.00 / Tax  10.00 / Total  160.00 / Voluntary tip  20.00 / Total  180.00',
    ],
    ['a tip', 'Totalt  160,00 / Dricks  20,00 / Kort  180,00'],
    [
      'a tip on the card slip',
      'Att betala  160,00 / Moms 12%  17,14 / Köp  160,00 / Extra  20,00 / Totalt  180,00',
    ],
    [
      'a tip after tax',
      'Pasta  150.00 / Subtotal  150.00 / Tax  12.00 / Total  162.00 / Tip  18.00 / Paid  180.00',
    ],
    [
      'rounding after tax',
      'Meal  169.80 / Subtotal  169.80 / SST  10.19 / Total  179.99 / Rounding  0.01 / Visa  180.00',
    ],
    ['a tip printed after the payment', 'Totalt  160,00 / Kort  180,00 / Varav dricks  20,00'],
  ])('counts in %s', (_, rows) => {
    expect(read(rows).fields.total).toEqual(money(18000, 'SEK'));
  });

  test.each([
    ['cash and change', 'Totalt  18 / Kontant  200,00 / Växel  20,00'],
    ['the VAT table', 'Moms  Netto  Brutto / 25%  36,00  144,00  180,00'],
    ['the items and the card slip', 'Lunch  145,00 / Kaffe  35,00 / Totalt  130,00 / Mastercard  180,00'],
  ])('that is misread is found from %s', (_, rows) => {
    expect(read(rows).fields.total).toEqual(money(18000, 'SEK'));
  });

  test.each(['T0TALT', 'Tota1t', 'ATTBETALA', 'Att beta la', 'T O T A L T', 'Totaltinkl.moms'])(
    'is found under the label %s',
    (label) => expect(read(`Pant  900,00 / ${label}  180,00`).fields.total.minor).toBe(18000),
  );

  test.each([
    ['the card slip disagrees', 'Totalt  180,00 / Kort  130,00'],
    ['the amount due cannot be read', 'Lunch  145,00 / Summa  145,00 / Att betala  18,'],
    ['it has no label', 'Lunch  145,00 / Kaffe  35,00'],
    ['it is printed nowhere', 'Kontant  200,00 / Växel  20,00'],
    ['it has no decimals', 'Totalt  18000'],
  ])('is unsure when %s', (_, rows) => {
    expect(read(rows).unsure).toContain('total');
  });

  test.each([
    ['after the total', 'Total  180.00 / Cashback  200.00 / Visa  380.00 / Total  380.00'],
    [
      'among the items',
      'Lunch  145,00 / Kaffe  35,00 / Kontantuttag  200,00 / Totalt  380,00 / Kort  380,00',
    ],
    ['after the subtotal', 'Subtotal  180.00 / Cash back  200.00 / Total  380.00 / Debit  380.00'],
    [
      'as change too',
      'Total  180.00 / Debit  180.00 / Cash back  20.00 / Total debit  200.00 / Change  20.00',
    ],
    ['as change on a card', 'Total  180,00 / Kort  380,00 / Tillbaka  200,00 / Köp  380,00 / Totalt  380,00'],
    ['as cash on the card slip', 'Köp  180,00 / Kontant  200,00 / Totalt  380,00'],
  ])('leaves out cash taken out and printed %s', (_, rows) => {
    const { fields, unsure } = read(rows);
    expect(fields.total.minor).toBe(18000);
    expect(unsure).not.toContain('total');
  });

  test('of a refund is negative, and so is its VAT', () => {
    const { fields, unsure } = read('RETURKVITTO / Totalt  -180,00 / Moms 25%  -36,00');
    expect([fields.total.minor, fields.vat.minor]).toEqual([-18000, -3600]);
    expect(unsure).not.toContain('total');
  });

  test.each(['Att återbetala  180,00', 'Total  (180.00)'])('is negative, and unsure, in "%s"', (rows) => {
    const { fields, unsure } = read(rows);
    expect(fields.total.minor).toBe(-18000);
    expect(unsure).toContain('total');
  });

  test('is found after a count of articles', () => {
    expect(read('2 article(s) total à payer  180,00 / CB  30,00').fields.total.minor).toBe(18000);
  });

  test('is the fee when nothing else is charged', () => {
    expect(read('Avgift  180 kr / Varav moms 25%  36 kr').fields.total.minor).toBe(18000);
  });

  test.each([
    ['Paris / Total  8e40', money(840, 'EUR')],
    ['Tokyo / Total  ¥1,280', money(1280, 'JPY')],
    ['Total  KWD 3.250', money(3250, 'KWD')],
    ['Budapest / Total  4 590 Ft', money(459000, 'HUF')],
  ])('follows the decimals of its currency: %s', (rows, total) => {
    expect(read(rows).fields.total).toEqual(total);
  });
});

describe('the VAT', () => {
  test.each([
    ['rows for several rates', 'Moms 12%  12,00 / Moms 25%  25,00'],
    ['rows with their sum', 'Moms 12%  12,00 / Moms 25%  25,00 / Total moms  37,00'],
    ['rows with their base', 'Moms 12% av 100,00  12,00 / Moms 25% av 100,00  25,00'],
    ['a table', 'Netto  Moms  Brutto / 12%  100,00  12,00  112,00 / 25%  100,00  25,00  125,00'],
    [
      'a table with a sum',
      'Moms / 112,00  100,00  12,00 / 125,00  100,00  25,00 / Summa  237,00  200,00  37,00',
    ],
    ['a table with fused columns', 'Moms / 12.00%12.00  100.00 / 25.00%25.00  100.00'],
    ['a table with a misread figure', 'Moms / 12%  100,00  72,00  112,00 / 25%  100,00  25,00  125,00'],
    ['rows that name no rate', 'Org.nr 556000-0000 / Moms låg  12,00 / Moms hög  25,00'],
    ['rows that name their goods', 'VAT food and drink 12%  12,00 / VAT all other goods 25%  25,00'],
    [
      'a table with returns',
      'Moms / 25%  200,00  50,00  250,00 / 12%  108,33-  13,00-  121,33- / 0%  108,33  0,00  108,33',
    ],
  ])('is summed from %s', (_, rows) => {
    const { fields, unsure } = read(`Totalt  237,00 / ${rows}`);
    expect([fields.total.minor, fields.vat.minor]).toEqual([23700, 3700]);
    expect(unsure).not.toContain('vat');
  });

  test.each([
    ['two equal taxes', 'Subtotal  100.00 / State tax  4.00 / City tax  4.00 / Total  108.00', 800],
    ['equal VAT at two rates', 'Totalt  172,00 / Moms 12%  12,00 / Moms 25%  12,00', 2400],
    [
      'equal rows of a table',
      'Totalt  172,00 / Moms / 12%  12,00  100,00  112,00 / 25%  12,00  48,00  60,00',
      2400,
    ],
    ['one tax printed twice', 'Subtotal  100.00 / Tax  4.00 / Total  104.00 / Total tax  4.00', 400],
    ['a tax beside the wrong label', '43.00 / Subtotal  2.58 / Tax / Total  45.58', 258],
    [
      'a tax named after its state',
      'Austin, TX 78701 / Subtotal  43.00 / TX State  2.58 / Total  45.58',
      258,
    ],
    ['a row under its base', 'Total  0.99 / VAT 21% Taxable  0.20 / VAT amount  0.04', 4],
    ['a v that is read as u', 'Paris / Total  11,00 / TUA  1,00', 100],
    ['a table with nothing to tax', 'Totalt  150,00 / Netto  Moms  Brutto / 150,00  0,00  150,00', 0],
  ])('is read from %s', (_, rows, minor) => {
    expect(read(rows).fields.vat.minor).toBe(minor);
  });

  test('is not an item whose name resembles a label', () => {
    expect(read('1 Tages Dessert  6.80 / Total  44.60').fields.vat).toBeNull();
  });

  test('that fits no rate is unsure', () => {
    expect(read('Totalt  237,00 / Moms  31,00').unsure).toContain('vat');
  });

  test('is not made up when none is printed', () => {
    expect(read('Momsreg.nr SE556000000001 / Totalt  237,00').fields.vat).toBeNull();
  });
});

describe('the currency', () => {
  test.each([
    ['SEK', 'Att betala  kr 90,00 / Kontant  kr 90,00 / Tack och välkommen åter'],
    ['NOK', 'Totalt  kr 90,00 / Herav mva  18,00 / Takk for handelen'],
    ['DKK', 'CVR 10000000 / Total  kr 90,00 / Moms  18,00'],
    ['NOK', 'Tel +47 22 00 00 00 / Total  90.00'],
    ['EUR', 'Summe  9,00 / MwSt 19%  1,44 / Vielen Dank'],
    ['CHF', 'CHE-100.000.000 MWST / Summe  9.00 / Vielen Dank'],
    ['GBP', 'Total  £9.00 / Card  £9.00'],
    ['AUD', 'ABN 10 000 000 000 / Total  $9.00'],
    ['GBP', 'VAT No GB999000000 / CAD 45G BAR  1.00 / CAD 110G BAR  2.00 / Total  3.00'],
    ['ZAR', 'Total  ZAR 90.00'],
    ['ZAR', 'VAT No 4000000000 / Total  90.00'],
    ['GBP', 'Manches ter, Mill Street / Total  9.00'],
    ['GBP', 'VAT No. 999000000 / Total  9.00'],
    ['EUR', 'VAT No. 9999999X / Total  9.00'],
    ['EUR', 'www. linden. ie / Total  9.00'],
    ['EUR', 'Kerkstraat 4 / 9999 ZZ Lutjebroek / Total  9.00'],
    ['USD', '(512) 555-0100 / Total  $9.00 / 15%  $1.35'],
    ['USD', 'Server Ann  03/22/26 / Brussel sprouts  8.00 / Tax  1.00 / Total  9.00'],
    ['USD', '12 India Street / Server Ann  03/22/26 / Total  9.00'],
    ['USD', 'Total:USD$9.00'],
    ['CAD', 'Burnaby, BC / 604-555-0100 / Sales tax  0.45 / Total  9.45 / GST # 999000000'],
    ['CHF', 'CHE-100.000.000 MWST / Summe  9.00 / Summe EUR  9.45 / 1 Euro = 0.9524'],
    ['MXN', 'RFC AAA010101AAA / Total  $90.00 / Gracias por su visita'],
    ['BRL', 'CNPJ 00.000.000 / Total  R$ 90,00'],
    ['IDR', 'Jakarta / Total  Rp 90.000'],
  ])('is %s on: %s', (currency, rows) => {
    for (const home of ['SEK', 'DKK', 'EUR']) expect(read(rows, home).fields.currency).toBe(currency);
  });

  test('is the shop’s own when the card slip offers the home currency', () => {
    const rows = 'USt-IdNr. DE999000000 / Summe EUR  20,00 / Kurs 11,62 / Total SEK  232,40';
    expect(read(rows).fields.total).toEqual(money(2000, 'EUR'));
  });

  test.each(['Total  90.00', 'Total  kr 90,00 / Kort  kr 90,00'])(
    'is the home one, unsure, on: %s',
    (rows) => {
      const { fields, unsure } = read(rows, 'NOK');
      expect(fields.currency).toBe('NOK');
      expect(unsure).toContain('currency');
    },
  );
});
