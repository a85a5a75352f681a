import { monthKey } from '@hourwell/domain/calendar';
import { parseRate, rateOn } from '@hourwell/domain/claims';
import { parseDecimal } from '@hourwell/domain/input';
import { groupBy } from 'es-toolkit';
import { column, defineImport, type ImportContext, refuseRepeats, type Row } from '../../server';
import { getRateMonth, putRateMonth } from './rateRepository';

const UNITS = [1, 10, 100, 1000] as const;

/** A step this large is more often a rate for 100 units, or one turned upside down, than a real one. */
const SUSPECT_FACTOR = 1.3;

/** `1,000` could be one or a thousand. */
const parseUnits = (text: string) =>
  /^1[.,]000$/.test(text) ? undefined : UNITS.find((units) => units === parseDecimal(text));

const columns = {
  date: column.date().alias('Datum'),
  currency: column.currency().alias('Valuta'),
  rate: column.text(30).alias('Exchange rate', 'Kurs', 'Växelkurs'),
  units: column.custom('1, 10, 100 or 1000', parseUnits).optional().alias('Unit', 'Enheter', 'Enhet'),
};

async function applyMonth(ctx: ImportContext, currency: string, month: string, rows: Row<typeof columns>[]) {
  const stored = await getRateMonth(ctx, currency, month);
  const rates = { ...stored.rates };
  for (const row of rows) {
    const rate = parseRate(row.rate, row.units ?? 1);
    if (!rate) {
      row.error('rate', `“${row.rate}” is not a rate above zero, such as 11.25`);
      continue;
    }
    const known = rateOn({ [currency]: rates }, currency, row.date, 30);
    const factor = Number(rate) / Number(known?.value ?? rate);
    if (known && Math.max(factor, 1 / factor) > SUSPECT_FACTOR)
      row.warn(
        'rate',
        `1 ${currency} = ${rate} ${stored.homeCurrency} is far from ${known.value} on ${known.date}`,
      );
    rates[row.date] = rate;
  }
  putRateMonth(ctx.db, { ...stored, rates });
}

export const ratesImport = defineImport({
  kind: 'rates',
  columns,
  apply(ctx, rows) {
    const foreign = refuseRepeats(rows, 'date', ({ currency, date }) => currency + date)
      .filter(({ currency }) => currency !== ctx.organisation.currency)
      .sort((a, b) => a.date.localeCompare(b.date));
    return Promise.all(
      Object.entries(groupBy(foreign, (row) => row.currency)).flatMap(([currency, ofCurrency]) =>
        Object.entries(groupBy(ofCurrency, (row) => monthKey(row.date))).map(([month, ofMonth]) =>
          applyMonth(ctx, currency, month, ofMonth),
        ),
      ),
    );
  },
});
