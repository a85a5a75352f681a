import type { Language } from './Language';

export const german: Language = {
  words: {
    due: 'zu zahlen, zahlbetrag, endbetrag, endsumme, rechnungsbetrag, gesamtbetrag, gesamtsumme',
    total: 'summe, gesamt, total, brutto, bruttoumsatz, gesamtpreis, fahrpreis, bruttobetrag',
    subtotal: 'zwischensumme, zw summe, zwischentotal',
    net: 'netto, nettobetrag, nettoumsatz, nettosumme',
    vat: 'mwst, ust, mehrwertsteuer, umsatzsteuer, steuer, steuerbetrag, steuersumme, gesamtsteuer',
    including: 'inkl, inklusive, mit',
    excluding: 'exkl, ohne, vor',
    ofWhich: 'davon, enthalten, enthaltene, enthält, darin',
    rounding: 'rundung, rundungsdifferenz',
    tip: 'trinkgeld',
    fee: 'gebühr, zuschlag, versand',
    discount: 'rabatt, nachlass, coupon, gespart, ersparnis, preisvorteil',
    cash: 'bar, bargeld, barzahlung, gegeben, geg, bezahlt, erhalten, gutschein',
    card: 'karte, kartenzahlung, ec, ec karte, ec cash, girocard, kreditkarte, bankomat, twint',
    amount: 'betrag, preis',
    change: 'rückgeld, zurück, wechselgeld, retourgeld',
    withdrawal: 'auszahlung, barauszahlung, bargeldauszahlung, bargeldbezug',
    otherFigure: 'punkte, punktestand, guthaben, anzahl, kurs',
    refund: 'gutschrift, rückgabe, retoure, stornobeleg, erstattung',
    date: 'datum, rechnungsdatum, belegdatum',
    startDate: 'anreise, einfahrt, ankunft',
    endDate: 'abreise, ausfahrt',
    otherDate: 'gültig, verfall, fällig, umtausch, gültigkeit',
    heading:
      'rechnung, quittung, beleg, kassenbon, kassenbeleg, kundenbeleg, bon, kopie, kasse, tisch, telefon, steuernummer, st nr, uid, öffnungszeiten, danke, vielen dank, willkommen, zwischenrechnung, bestellnummer, ihre, wir, bediener, artikel',
    welcome:
      'herzlich willkommen bei, herzlich willkommen im, willkommen bei, willkommen im, willkommen in der, willkommen in',
    trade:
      'gasthaus, gasthof, bäckerei, apotheke, tankstelle, markt, brauhaus, konditorei, metzgerei, wirtshaus, gaststätte, imbiss',
    common: 'und, für, ihren, einkauf, besuch, uhr, bitte, sie, zahlung, erfolgt',
  },
  months:
    'januar jänner, februar, märz mrz, april, mai, juni, juli, august, september, oktober, november, dezember',
  markedLetters: 'äöü',
  street:
    /\b([a-z]+[ -]){0,2}(stra(ss|s|b)e|str|platz|allee|weg)\b[. ]*\d|\b[a-z]+(stra(ss|s|b)e|str|platz|allee|weg|gasse|damm|ring|ufer)[. ]*\d/,
};
