import type { Language } from './Language';

export const italian: Language = {
  words: {
    due: 'totale complessivo, da pagare, importo pagato',
    total: 'totale',
    subtotal: 'subtotale',
    net: 'imponibile',
    vat: 'iva, imposta',
    including: 'inclusa, compresa',
    excluding: 'esclusa',
    ofWhich: 'di cui',
    rounding: 'arrotondamento',
    tip: 'mancia',
    fee: 'servizio',
    discount: 'sconto',
    cash: 'contanti, contante',
    card: 'carta, bancomat, elettronico',
    amount: 'importo',
    change: 'resto',
    otherFigure: 'punti, saldo, non riscosso',
    refund: 'reso, rimborso',
    date: 'data',
    otherDate: 'scadenza, valido, arrivo',
    heading: 'documento commerciale, di vendita, scontrino, ricevuta, fattura, tavolo, cassa, grazie',
    welcome: 'benvenuti da',
    trade: 'ristorante, trattoria, osteria, farmacia, caffè, albergo',
    common: 'pagamento, arrivederci, prezzo, descrizione',
  },
  months:
    'gennaio, febbraio, marzo, aprile, maggio, giugno, luglio, agosto, settembre, ottobre, novembre, dicembre',
  street: /^(via|viale|piazza|corso|largo) /,
};
