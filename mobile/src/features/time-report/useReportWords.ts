import { type DateRange, monthAround } from '@hourwell/domain/calendar';
import type { DimensionValue } from '@hourwell/domain/organisation';
import { type GridLine, ORDINARY, type TimeRow } from '@hourwell/domain/time-report';
import { useMemo } from 'react';
import { useFormat } from '../../i18n/useFormat';
import { useLanguage, useTexts } from '../../i18n/useTexts';
import { useProfile } from '../../providers/SessionContext';
import { clockRange, dotted } from '../schedule/shiftWords';
import { timeReportTexts } from './timeReportTexts';

/** How periods, time codes and rows are named on every screen. */
export function useReportWords() {
  const t = useTexts(timeReportTexts);
  const format = useFormat();
  const language = useLanguage();
  const { timeReport, dimensionKinds } = useProfile().organisation;

  return useMemo(() => {
    const code = (id: string) => timeReport.timeCodes.find((known) => known.id === id)?.name[language] ?? id;
    const rank = (kind: string) => dimensionKinds.findIndex(({ id }) => id === kind);
    const dimensions = (line: GridLine, named: readonly DimensionValue[] = []) =>
      Object.entries(line.dimensions)
        .sort(([a], [b]) => rank(a) - rank(b))
        .map(([kind, value]) => {
          const name = named.find((known) => known.kind === kind && known.code === value)?.name;
          return name && name !== value ? `${value} ${name}` : value;
        });
    /** What sets it apart from plain ordinary time. */
    const costing = (line: GridLine, named?: readonly DimensionValue[]) =>
      dotted(line.timeCode !== ORDINARY && code(line.timeCode), ...dimensions(line, named));
    return {
      code,
      costing,
      line: (line: GridLine, named?: readonly DimensionValue[]) => costing(line, named) || code(ORDINARY),
      row: (row: TimeRow) => (row.start ? clockRange(row) : t('row.hours')),
      period(period: DateRange) {
        const month = monthAround(period.from);
        return month.from === period.from && month.to === period.to
          ? format.month(period.from)
          : format.range(period);
      },
    };
  }, [t, format, language, timeReport, dimensionKinds]);
}
