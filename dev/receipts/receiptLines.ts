const TILLS = {
  SE: {
    address: ['Storgatan 14', '753 31 Uppsala', 'Org.nr 556000-0000'],
    words: { title: 'KVITTO', total: 'Totalt', vat: 'Moms', net: 'Netto', card: 'Kort' },
    thanks: 'Tack för besöket!',
    currency: 'SEK',
    vatRate: 12,
    dateForm: '$1-$2-$3',
    decimalMark: ',',
  },
  NO: {
    address: ['Kirkegata 8', '0153 Oslo', 'Org.nr 999 000 000 MVA'],
    words: { title: 'SALGSKVITTERING', total: 'Å betale', vat: 'MVA', net: 'Grunnlag', card: 'Bankkort' },
    thanks: 'Takk for besøket!',
    currency: 'NOK',
    vatRate: 25,
    dateForm: '$3.$2.$1',
    decimalMark: ',',
  },
  DE: {
    address: ['Hafenstraße 21', '20359 Hamburg', 'USt-IdNr. DE999000000'],
    words: { title: 'RECHNUNG', total: 'Summe', vat: 'MwSt', net: 'Netto', card: 'Kartenzahlung' },
    thanks: 'Vielen Dank für Ihren Besuch',
    currency: 'EUR',
    vatRate: 19,
    dateForm: '$3.$2.$1',
    decimalMark: ',',
  },
  GB: {
    address: ['12 Station Road', 'London N1 9AL', 'VAT No GB999000000'],
    words: { title: 'RECEIPT', total: 'Total', vat: 'VAT', net: 'Net', card: 'Card' },
    thanks: 'Thank you for your visit',
    currency: 'GBP',
    vatRate: 20,
    dateForm: '$3/$2/$1',
    decimalMark: '.',
  },
};

export interface ReceiptSketch {
  merchant: string;
  /** `YYYY-MM-DD`. */
  date: string;
  /** Each item's name and its price in major units, with VAT. */
  items: [string, number][];
  /** Sets the language, the currency and the usual VAT rate. Sweden unless given. */
  country?: keyof typeof TILLS;
  vatRate?: number;
}

export interface ReceiptLine {
  left?: string;
  centre?: string;
  right?: string;
  large?: boolean;
}

/** What a till in the sketch's country would print. An empty line is a rule. */
export function receiptLines({
  merchant,
  date,
  items,
  country = 'SE',
  vatRate,
}: ReceiptSketch): ReceiptLine[] {
  const till = TILLS[country];
  const rate = vatRate ?? till.vatRate;
  const total = items.reduce((sum, [, price]) => sum + Math.round(price * 100), 0);
  const vat = Math.round((total * rate) / (100 + rate));
  const printed = (minor: number) => (minor / 100).toFixed(2).replace('.', till.decimalMark);
  return [
    { centre: merchant, large: true },
    ...till.address.map((centre) => ({ centre })),
    {},
    { left: till.words.title, right: `${date.replace(/(\d+)-(\d+)-(\d+)/, till.dateForm)} 12:41` },
    {},
    ...items.map(([left, price]) => ({ left, right: printed(price * 100) })),
    {},
    { left: till.words.total, right: printed(total), large: true },
    { left: till.words.card, right: `${printed(total)} ${till.currency}` },
    { left: `${till.words.vat} ${rate}%`, right: printed(vat) },
    { left: till.words.net, right: printed(total - vat) },
    {},
    { centre: till.thanks },
  ];
}
