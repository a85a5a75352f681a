import type { Language } from './Language';

export const swedish: Language = {
  words: {
    due: 'att betala, totalt att betala, summa att betala, slutsumma',
    total: 'totalt, total, summa, totalbelopp, totalsumma, brutto',
    subtotal: 'delsumma, mellansumma, subtotal',
    net: 'netto, momsunderlag, underlag, momsgrund',
    vat: 'moms, mervärdesskatt, momsbelopp',
    including: 'inkl, inklusive',
    excluding: 'exkl, exklusive, ex, utan, före',
    ofWhich: 'varav, därav, ingår',
    rounding: 'öresavrundning, öresutjämning, avrundning, öresavr, avrundat',
    tip: 'dricks, extra',
    fee: 'avgift, serviceavgift, frakt',
    discount: 'rabatt, rabatter, kupong, sparat, du sparade, avdrag',
    cash: 'kontant, kontanter, mottaget, betalt, erhållet, presentkort, betalat, betalning',
    card: 'kort, kortköp, kontokort, bankkort, betalkort, kreditkort, kortbetalning, swish',
    amount: 'belopp, köp, pris',
    change: 'växel, tillbaka, åter',
    withdrawal: 'kontantuttag, uttag',
    otherFigure: 'poäng, bonus, bonusgrundande, saldo, växelkurs',
    refund: 'returkvitto, återköp, retur, kreditnota, återbetalning, att återbetala, återbetalt',
    date: 'datum, köpdatum, fakturadatum',
    startDate: 'ankomst, incheckning, infart',
    endDate: 'avresa, utcheckning, utfart, slut, stopp',
    otherDate:
      'giltig, giltigt, gäller, öppet köp, bytesrätt, förfallodatum, förfaller, bäst före, senast, ursprungligt, avgång',
    heading:
      'kvitto, kassakvitto, kvittonr, kopia, faktura, kassa, kassör, bord, org nr, telefon, tfn, öppettider, öppet, tack, välkommen, butiksnr, nota, kvittokopia, säljare, beställning, kundens',
    welcome:
      'välkommen till, välkomna till, tack för att du handlar på, tack för att du handlat hos, tack för ditt besök på, välkommen åter till',
    trade: 'restaurang, hotell, bageri, konditori, apotek, krog, kök, livs, museet, butik',
    common: 'och, för, spara, besöket, kvittot, varor, kundens, godkänt, kontaktlös, antal',
  },
  months: 'januari, februari, mars, april, maj, juni, juli, augusti, september, oktober, november, december',
  markedLetters: 'åäö',
  street:
    /\b([a-z]+ ){1,2}(gata|vag|torg|plats) \d|\b((gamla|nya|stora|lilla|norra|sodra|ostra|vastra) )?[a-z]*(gatan|vagen|gata|vag|torget|torg|grand|plan|leden|platsen|backen|allen?) ?\d|\bbox \d/,
};
