import type { Language } from './Language';

export const french: Language = {
  words: {
    due: 'à payer, net à payer, total à payer, total ttc, montant ttc, montant dû',
    total: 'total, ttc',
    subtotal: 'sous total',
    net: 'ht, hors taxe, hors taxes, total ht',
    vat: 'tva, taxe, tps, tvq',
    including: 'incluse, comprise, avec',
    excluding: 'hors, avant',
    ofWhich: 'dont',
    rounding: 'arrondi',
    tip: 'pourboire',
    fee: 'frais, supplément, taxe de séjour',
    discount: 'remise, réduction, économie, avantage',
    cash: 'espèces, espèce, reçu, payé, réglé, règlement, ticket restaurant',
    card: 'carte, cb, carte bancaire, carte bleue',
    amount: 'montant, prix',
    change: 'rendu, monnaie, à rendre',
    otherFigure: 'points, solde, cagnotte, nombre, par couvert, par personne',
    refund: 'avoir, remboursement',
    date: 'date',
    otherDate: 'valable, validité, expire, échéance, arrivée, jusqu au',
    heading:
      'ticket, vente, facture, note, addition, duplicata, caisse, table, tél, siret, siren, naf, horaires, ouvert, merci, bienvenue',
    welcome: 'bienvenue chez, bienvenue au, bienvenue à',
    trade: 'brasserie, boulangerie, pharmacie, hôtel, relais, tabac',
    common: 'votre, visite, bientôt, vous, conserver, couverts',
  },
  months: 'janvier, février, mars, avril, mai, juin, juillet, août, septembre, octobre, novembre, décembre',
  street: /(\b\d+,? ?|^)(rue|avenue|av|boulevard|bd|place|quai|route|autoroute|chemin|allee|cours)\b/,
};
