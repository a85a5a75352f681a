import type { Language } from './Language';

// These have only the words that it takes to find the amounts.

export const icelandic: Language = {
  words: {
    due: 'til greiðslu',
    total: 'samtals, alls',
    net: 'nettó',
    vat: 'vsk',
    cash: 'reiðufé, peningar',
    card: 'kort, greiðslukort',
    change: 'til baka',
    date: 'dagsetning, dags',
    heading: 'kvittun, reikningur, sími, takk fyrir',
  },
};

export const estonian: Language = {
  words: {
    due: 'tasuda, maksta',
    total: 'kokku, summa',
    net: 'neto, km ta',
    vat: 'km, käibemaks',
    cash: 'sularaha',
    card: 'kaart, kaardimakse, pangakaart',
    change: 'tagasi',
    date: 'kuupäev',
    heading: 'kviitung, arve, kassa, täname, aitäh',
  },
};

export const latvian: Language = {
  words: {
    due: 'samaksai, apmaksai',
    total: 'kopā, summa',
    net: 'neto',
    vat: 'pvn',
    cash: 'skaidra nauda',
    card: 'karte, bankas karte',
    change: 'izdots',
    date: 'datums',
    heading: 'čeks, kase, paldies',
  },
};

export const lithuanian: Language = {
  words: {
    due: 'mokėti',
    total: 'iš viso, viso, suma',
    net: 'be pvm',
    vat: 'pvm',
    cash: 'grynais, grynieji, sumokėta',
    card: 'kortelė, kortele',
    change: 'grąža',
    date: 'data',
    heading: 'kvitas, kasa, ačiū',
  },
};

export const hungarian: Language = {
  words: {
    due: 'fizetendő',
    total: 'összesen, összeg',
    net: 'nettó',
    vat: 'áfa',
    cash: 'készpénz',
    card: 'bankkártya',
    change: 'visszajáró',
    date: 'dátum',
    heading: 'nyugta, számla, köszönjük',
  },
};

export const croatian: Language = {
  words: {
    due: 'za platiti, sveukupno',
    total: 'ukupno',
    net: 'osnovica',
    vat: 'pdv, porez',
    cash: 'gotovina, novčanice',
    card: 'kartica',
    change: 'ostatak',
    date: 'datum',
    heading: 'račun, oib, blagajna, hvala',
  },
};

export const portuguese: Language = {
  words: {
    due: 'a pagar, total a pagar',
    total: 'total',
    net: 'incidência, base',
    vat: 'iva',
    cash: 'numerário, dinheiro',
    card: 'cartão, multibanco',
    change: 'troco',
    date: 'data',
    heading: 'fatura, recibo, mesa, contribuinte, obrigado',
  },
};
