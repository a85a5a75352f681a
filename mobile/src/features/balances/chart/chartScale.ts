import { type Amount, numberOf } from '@hourwell/domain/balances';
import { addDays, type CalendarDate, type DateRange, daysBetween, monthsIn } from '@hourwell/domain/calendar';
import { type Series, valueOn } from './seriesOf';

export const CHART_HEIGHT = 190;
const MARGIN = { left: 34, right: 8, top: 16, bottom: 22 };
const MOST_INTERVALS = 5;
const MONTH_LABEL_WIDTH = 38;

/** Round values, `unit` to one of them, that take in zero and all of `values`. */
function roundTicks(values: readonly number[], unit: number) {
  const [low, high] = [Math.min(0, ...values) / unit, Math.max(0, ...values) / unit];
  const power = 10 ** Math.floor(Math.log10(Math.max(1, (high - low) / MOST_INTERVALS)));
  const step = power * ([1, 2, 5].find((size) => high - low <= size * power * MOST_INTERVALS) ?? 10);
  const first = Math.floor(low / step);
  const count = Math.max(1, Math.ceil(high / step) - first);
  return Array.from({ length: count + 1 }, (_, index) => (first + index) * step);
}

/** Where a series' dates and values lie in a chart of this width. */
export function chartScale(series: Series, width: number, unit: number) {
  const { from, to, opening, steps, limits } = series;
  const plot = {
    left: MARGIN.left,
    right: width - MARGIN.right,
    top: MARGIN.top,
    bottom: CHART_HEIGHT - MARGIN.bottom,
  };
  const ticks = roundTicks([opening, ...[...steps, ...limits].map(({ value }) => value)].map(numberOf), unit);
  const [low, high] = [Math.min(...ticks) * unit, Math.max(...ticks) * unit];
  const days = daysBetween(from, to);

  const x = (date: CalendarDate) => plot.left + ((plot.right - plot.left) * daysBetween(from, date)) / days;
  const y = (value: Amount) =>
    plot.bottom - ((plot.bottom - plot.top) * (numberOf(value) - low)) / (high - low);

  const months = monthsIn(series).filter((month) => month.from >= from);
  const stride = Math.ceil((months.length * MONTH_LABEL_WIDTH) / Math.max(1, plot.right - plot.left));

  return {
    plot,
    x,
    y,
    ticks: ticks.map((label) => ({ label, y: y(label * unit) })),
    monthStarts: months
      .map((month) => month.from)
      .filter((date, index) => index % stride === 0 && x(date) + MONTH_LABEL_WIDTH * 0.7 < width),
    dateAt(at: number) {
      const day = Math.round((days * (at - plot.left)) / (plot.right - plot.left));
      return addDays(from, Math.min(days, Math.max(0, day)));
    },
    /** A balance holds until the next line moves it, so it is drawn as steps. */
    path: (range: DateRange) =>
      [
        `M${x(range.from)} ${y(valueOn(series, range.from))}`,
        ...steps
          .filter(({ date }) => date > range.from && date <= range.to)
          .map(({ date, value }) => `H${x(date)}V${y(value)}`),
        `H${x(range.to)}`,
      ].join(''),
  };
}

export type ChartScale = ReturnType<typeof chartScale>;
