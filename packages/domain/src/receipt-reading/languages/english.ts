import type { Language } from './Language';

export const english: Language = {
  words: {
    due: 'grand total, total due, amount due, balance due, to pay, payable, total payable, amount payable, amt payable, net total, nett total, final total, rounded total, total rounded, amt rounded, total after rounding, total after adj, after rounding, amt due, amount owing',
    total: 'total, ttl, tot, nett, gross, net amount, net amt, totl',
    subtotal: 'subtotal, sub ttl, subtl, sbtl',
    net: 'net, taxable, tax base',
    vat: 'vat, tax, gst, hst, pst, sst, sales tax, taxes, txtl, cgst, sgst, igst, qst',
    including: 'incl, inc, including, inclusive, with',
    excluding: 'excl, ex, excluding, exclusive, exclude, excluded, before, without',
    ofWhich: 'includes, included, of which, included in total',
    rounding: 'rounding, round, rounding adj, rnd, round off, adjustment, adj',
    tip: 'tip, gratuity',
    fee: 'service charge, serv charge, svc, chg, surcharge, delivery, fee, srv',
    discount: 'discount, disc, saving, savings, saved, coupon, voucher, rebate, promotion, void',
    cash: 'cash, tendered, tender, paid, payment, received, pay, gift card',
    card: 'card, visa, mastercard, master, maestro, amex, american express, debit, credit, contactless, eftpos, apple pay, google pay',
    amount: 'amount, amt, sale, purchase, balance, bal',
    change: 'change, change due, chng',
    withdrawal: 'cashback, cash out, cash withdrawal',
    otherFigure:
      'qty, quantity, count, items sold, points, balance before, balance after, card balance, remaining, exchange rate, suggested, unit price, new balance, old balance, per head, per person',
    refund: 'refund, refund receipt, credit note, return receipt, refunded',
    date: 'date, issued, printed, closed',
    startDate: 'arrival, check in, entry, arrive, start',
    endDate: 'departure, depart, check out, exit, end',
    otherDate:
      'exp, expires, expiry, valid, until, due date, return by, best before, since, effective, warranty, orig, original purchase',
    heading:
      'receipt, invoice, tax invoice, cash bill, cash sale, cash sales, bill, guest check, copy, duplicate, reprint, order, table, cashier, server, tel, telephone, phone, fax, email, reg no, co no, company no, thank you, thanks, opening hours, customer, terminal, take away, eat in, dine in, posted, welcome, check, chk, guest, guests, number, here, to go, take out, drive thru, items, description, location, merchant, your, you, please, we, store no, survey, chance, win, feedback, visit, our',
    welcome:
      'welcome to, thank you for shopping at, thank you for shopping with, thank you for visiting, owned by, operated by, managed by, trading as, thank you for dining at, thank you for dining with, thank you for choosing, thanks for visiting, thanks for shopping at, thanks for choosing, merchant name',
    trade:
      'restaurant, cafe, coffee, bar, grill, bistro, hotel, bakery, kitchen, pizzeria, market, supermarket, mart, store, stores, shop, pharmacy, hardware, stationery, books, trading, enterprise, services, taxi, parking, steakhouse, tavern, diner, deli, pub, inn, lounge, brewery, brewing, cuisine, eatery, buffet, cantina, taqueria, seafood, sushi, pizza, burger, burgers, bbq, museum, resort, motel, kiosk, thai, indian, chinese, japanese, mexican, italian, asian, authentic, food, family',
    common: 'please, your, the, again, voluntary, optional',
  },
  months: 'january, february, march, april, may, june, july, august, september, october, november, december',
  street:
    /(\b\d+\w?,? )?(\b[a-z]+ ){1,2}(street|road|avenue|lane|drive(?!.?(in|thru))|b[l1]vd|boulevard|highway|floor)\b|^\d[\d-]* ?.*\b(st|rd|ave|dr|ln|hwy|pkwy|pike|turnpike|broadway|way|square|place)\b|^(no|lot|unit|level|suite)\b[ .:]*\w?-?\d/,
};
