import type { Language } from './Language';

export const dutch: Language = {
  words: {
    due: 'te betalen, totaal te betalen, eindtotaal',
    total: 'totaal, totaalbedrag, bruto',
    subtotal: 'subtotaal',
    net: 'netto, grondslag',
    vat: 'btw',
    including: 'incl, inclusief',
    excluding: 'excl, exclusief, zonder',
    ofWhich: 'waarvan',
    rounding: 'afronding',
    tip: 'fooi',
    fee: 'toeslag, servicekosten',
    discount: 'korting, voordeel, bespaard',
    cash: 'contant, kontant, betaald, ontvangen, cadeaukaart',
    card: 'pin, pinnen, pinpas, kaart, bankpas, bancontact, creditcard',
    amount: 'bedrag, prijs',
    change: 'wisselgeld, terug, retour',
    withdrawal: 'geldopname, bijpinnen',
    otherFigure: 'punten, zegels, saldo, aantal',
    refund: 'retourbon, creditnota',
    date: 'datum, factuurdatum',
    startDate: 'aankomst, inrit',
    endDate: 'vertrek, uitrit',
    otherDate: 'geldig, vervaldatum, ruilen',
    heading:
      'kassabon, bon, kopie, factuur, rekening, klantticket, kassa, tafel, telefoon, kvk, openingstijden, bedankt, welkom, bestelnummer, tussenrekening, omschrijving',
    welcome: 'welkom bij, tot ziens bij',
    trade: 'eetcafé, bakkerij, apotheek, supermarkt',
    common: 'voor, uw, ziens, bezoek, dank, akkoord, betaling',
  },
  months:
    'januari, februari, maart mrt, april, mei, juni, juli, augustus, september, oktober, november, december',
  street: /\b[a-z]*(straat|weg|laan|plein|gracht|kade|dijk|singel) ?\d/,
};
