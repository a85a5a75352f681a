import type { Language } from './Language';

export const norwegian: Language = {
  words: {
    due: 'å betale, til betaling, sum å betale',
    total: 'totalt, total, sum, totalbeløp, totalsum, brutto',
    subtotal: 'delsum, subtotal, mellomsum',
    net: 'netto, grunnlag, mva grunnlag',
    vat: 'mva, merverdiavgift',
    including: 'inkl, inklusive',
    excluding: 'eks, ekskl, uten',
    ofWhich: 'herav, hvorav, derav',
    rounding: 'øreavrunding, avrunding',
    tip: 'tips, driks, ekstra',
    fee: 'gebyr, frakt',
    discount: 'rabatt, kupong, du sparte',
    cash: 'kontant, kontanter, mottatt, betalt, gavekort',
    card: 'kort, bank, bankkort, bankaxept, kredittkort, vipps',
    amount: 'beløp, kjøp, varekjøp, pris',
    change: 'tilbake, veksel, vekslepenger, til gode',
    withdrawal: 'kontantuttak, uttak',
    otherFigure: 'poeng, bonus, bonusgrunnlag, saldo',
    refund: 'returkvittering, retur, kreditnota',
    date: 'dato',
    startDate: 'ankomst, innsjekk, innkjøring',
    endDate: 'avreise, utsjekk, utkjøring, slutt',
    otherDate: 'gyldig, utløper, byttefrist, forfall, forfallsdato, avgang, åpent kjøp',
    heading:
      'kvittering, salgskvittering, kopi, faktura, kasse, kasserer, bord, org nr, foretaksregisteret, telefon, tlf, åpningstider, takk, velkommen, kassekvittering, kundens',
    welcome: 'velkommen til, takk for at du handlet hos',
    trade: 'hotell, bakeri, apotek, kro, kafé',
    common: 'og, besøket, handelen, igjen, varer, godkjent, antall',
  },
  months: 'januar, februar, mars, april, mai, juni, juli, august, september, oktober, november, desember',
  markedLetters: 'åø',
  street:
    /\b([a-z]+ ){0,2}(gate|vei|plass) \d|\b[a-z]+(gata|gaten?|veien|vegen|vei|plass|torget|brygge) ?\d|\bpostboks/,
};
