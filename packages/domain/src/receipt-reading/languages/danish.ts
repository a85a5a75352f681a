import type { Language } from './Language';

export const danish: Language = {
  words: {
    due: 'at betale, til betaling, i alt at betale',
    total: 'i alt, total, totalbeløb, sum, brutto',
    subtotal: 'subtotal, mellemsum',
    net: 'netto, momsgrundlag',
    vat: 'moms, momsbeløb',
    including: 'inkl, inklusive',
    excluding: 'ekskl, excl, uden',
    ofWhich: 'heraf, udgør, hvoraf',
    rounding: 'afrunding, øreafrunding',
    tip: 'drikkepenge, ekstra',
    fee: 'gebyr, fragt',
    discount: 'rabat, kupon, du har sparet',
    cash: 'kontant, kontanter, modtaget, betalt, gavekort',
    card: 'kort, dankort, betalingskort, kreditkort, mobilepay',
    amount: 'beløb, køb, pris',
    change: 'byttepenge, tilbage, retur, returpenge',
    otherFigure: 'point, bonus, saldo',
    refund: 'returbon, kreditnota',
    date: 'dato',
    otherDate: 'gyldig, udløber, byttes, ombyttes, forfald, ankomst',
    heading:
      'kvittering, bon, kassebon, kopi, faktura, regning, kasse, bord, cvr, telefon, tlf, åbningstider, tak, velkommen',
    welcome: 'velkommen til, velkommen hos, velkommen i',
    trade: 'bageri, apotek, kro',
    common: 'og, besøget, gensyn, betjent, blev, varer, godkendt, antal',
  },
  months: 'januar, februar, marts, april, maj, juni, juli, august, september, oktober, november, december',
  markedLetters: 'åø',
  street: /\b[a-z]*(gade|vej|plads|torv|alle|boulevard|strade) ?\d/,
};
