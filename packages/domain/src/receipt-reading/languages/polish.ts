import type { Language } from './Language';

export const polish: Language = {
  words: {
    due: 'do zapłaty',
    total: 'suma, razem, brutto',
    subtotal: 'podsuma',
    net: 'netto, sprzedaż opodatkowana, sprzed opod',
    vat: 'ptu, podatek',
    including: 'wraz z',
    excluding: 'bez',
    ofWhich: 'w tym',
    rounding: 'zaokrąglenie',
    tip: 'napiwek',
    fee: 'opłata',
    discount: 'rabat, opust',
    cash: 'gotówka, wpłacono',
    card: 'karta',
    amount: 'kwota',
    change: 'reszta',
    otherFigure: 'punkty, saldo',
    refund: 'zwrot',
    date: 'data',
    otherDate: 'ważny, ważna, termin',
    heading: 'paragon, paragon fiskalny, faktura, kasa, kasjer, nip, dziękujemy',
    welcome: 'witamy w',
    trade: 'restauracja, sklep, apteka',
    common: 'zapraszamy, płatność, szt',
  },
  months:
    'stycznia, lutego, marca, kwietnia, maja, czerwca, lipca, sierpnia, września, października, listopada, grudnia',
  street: /\b(ul|al)\. ?[a-z]/,
};
