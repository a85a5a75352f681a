import { describe, expect, test } from 'vitest';
import { money } from '../money';
import { extractFields } from './extractFields';
import { typeset } from './typeset.fixture';

const RECEIPTS = [
  {
    language: 'Swedish',
    expected: ['Matboden Söder', '2026-03-04', 21480, 2714, 'SEK'],
    text: `
           Matboden Söder
           Götgatan 31
           Org.nr 556000-0000
      Kassa 2           26-03-04 17:42
      Kaffe 500g                 79,90
      Ost 0,612 kg               90,40
      Diskmedel                  44,50
      ATT BETALA ( 3 ARTIKLAR )  214,80
      Kontant                   500,00
      Tillbaka                  285,20
      Moms%    Moms    Netto    Brutto
      12,00   18,24   152,06    170,30
      25,00    8,90    35,60     44,50
      Öppet köp t.o.m. 2026-03-18
           Välkommen åter`,
  },
  {
    language: 'Norwegian',
    expected: ['Fjordkroa Bryggen', '2026-03-04', 124900, 24980, 'NOK'],
    text: `
           SALGSKVITTERING
           Fjordkroa Bryggen
           Strandgaten 5
      04.03.2026 19:05      Bord 4
      2 Fiskesuppe           498,00
      2 Torsk                751,00
      Sum 4 varer         kr 1 249,00
      Bank                kr 1 249,00
      Mva%   Grunnlag    Mva     Totalt
      25     999,20   249,80   1 249,00
           Takk for besøket`,
  },
  {
    language: 'Danish',
    expected: ['Havnens Smørrebrød', '2026-03-04', 113500, 22700, 'DKK'],
    text: `
      Velkommen til Havnens Smørrebrød
           Nørregade 12
      5 x Stjerneskud        925,00
      5 x Kaffe              210,00
      I ALT              kr. 1.135,00
      Betalingskort          1.135,00
      Heraf moms 25%           227,00
      Du blev betjent af Mette
      04-03-26 13:10
           Tak for besøget`,
  },
  {
    language: 'Finnish',
    expected: ['Kahvila Järvenranta', '2026-03-04', 1840, 219, 'EUR'],
    text: `
           Kahvila Järvenranta
           Rantakatu 3
      Kuitti 1182          4.3.2026 11:52
      Lounas                     13,90
      Kahvi                       4,50
      YHTEENSÄ                   18,40
      KÄTEINEN                   20,00
      TAKAISIN                    1,60
      ALV      VEROTON   VERO  VEROLLINEN
      13,5 %     16,21   2,19       18,40
           Kiitos käynnistä`,
  },
  {
    language: 'German',
    expected: ['Gasthaus zur Mühle', '2026-03-04', 4730, 427, 'EUR'],
    text: `
           Gasthaus zur Mühle
           Mühlenstraße 8
           St-Nr. 12/345/67890
      Rechnung 4411          Tisch 7
      2 x Schnitzel     17,40    34,80 B
      2 x Pils           6,25    12,50 A
      Zwischensumme              47,30
      Summe EUR                  47,30
      Gegeben Bar                50,00
      Rückgeld                    2,70
      enthaltene MwSt 19%         1,99
      enthaltene MwSt 7%          2,28
      Nettoumsatz                43,03
      Datum 4. März 2026 20:14 Uhr
      Vielen Dank für Ihren Besuch`,
  },
  {
    language: 'Dutch',
    expected: ['Bakkerij De Molen', '2026-03-04', 1145, 95, 'EUR'],
    text: `
           Bakkerij De Molen
           Kerkstraat 14
      2 Broodje kaas         9,00
      1 Koffie               3,45
      SUBTOTAAL             12,45
      Korting                1,00
      TOTAAL                11,45
      PINNEN                11,45
      BTW     OVER      EUR
      9%     10,50     0,95
      TOTAAL 10,50     0,95
      4 mrt 2026 08:12
      Bedankt en tot ziens`,
  },
  {
    language: 'French',
    expected: ['Brasserie du Marché', '2026-03-04', 6400, 688, 'EUR'],
    text: `
           Brasserie du Marché
           18 rue des Halles, Lyon
      Table 12            2 couverts
      2 Plat du jour           50,00
      2 Verre de vin           14,00
      Total HT                 57,12
      TVA 10%                   4,55
      TVA 20%                   2,33
      Total TVA                 6,88
      TOTAL TTC                64,00
      Soit par couvert         32,00
      Carte bancaire           64,00
      Le 04/03/2026 à 13:40
      Merci de votre visite`,
  },
  {
    language: 'British English',
    expected: ['The Copper Kettle', '2026-03-04', 2700, 400, 'GBP'],
    text: `
           The Copper Kettle
           4 Mill Lane
           York YO1 7HH
      04/03/26 15:20
      Afternoon tea           24.00
      Sub total               24.00
      Service charge 12.5%     3.00
      Total                   27.00
      Visa Debit              27.00
      Total includes VAT of    4.00`,
  },
  {
    language: 'American English',
    expected: ['Lakeside Diner', '2026-03-04', 2165, 165, 'USD'],
    text: `
           Lakeside Diner
           210 Shore Dr
           Austin, TX 78701
      03/04/2026 8:15 AM
      Pancakes               $14.00
      Coffee                  $6.00
      Subtotal               $20.00
      Sales Tax 8.25%         $1.65
      Total                  $21.65
      Suggested tip:
      18% tip $3.60    Total $25.25
      20% tip $4.00    Total $25.65`,
  },
];

const read = (phrases) => extractFields(phrases, { today: '2026-06-01', homeCurrency: 'SEK' });

describe.each(RECEIPTS)('a receipt in $language', ({ text, expected }) => {
  const [merchant, date, total, vat, currency] = expected;
  const figures = { date, total: money(total, currency), vat: money(vat, currency), currency };

  test('is read whole, with nothing to check', () => {
    expect(read(typeset(text))).toEqual({ fields: { merchant, ...figures }, unsure: [] });
  });

  test('gives the same figures when its accents are missed', () => {
    const plain = text.normalize('NFD').replace(/\p{M}/gu, '').replaceAll('ø', 'o');
    expect(read(typeset(plain)).fields).toMatchObject(figures);
  });

  test('keeps each amount with its label on sloping paper', () => {
    expect(read(typeset(text, 0.09).reverse()).fields).toMatchObject(figures);
  });
});
