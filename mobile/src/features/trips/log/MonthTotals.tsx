import type { TripTotals } from '@hourwell/domain/trips';
import { useFormat } from '../../../i18n/useFormat';
import { useTexts } from '../../../i18n/useTexts';
import { Banner } from '../../../ui';
import { FigureRow } from '../FigureRow';
import { tripTexts } from '../tripTexts';
import { useTripWords } from '../useTripWords';

export function MonthTotals({ totals }: { totals: TripTotals }) {
  const t = useTexts(tripTexts);
  const format = useFormat();
  const words = useTripWords();
  return (
    <>
      <FigureRow
        figures={[
          { label: t('trips'), value: format.number(totals.count) },
          { label: t('fields.distance'), value: words.km(totals.distanceKm) },
          { label: t('fields.allowance'), value: format.money(totals.allowance), color: 'accent' },
        ]}
      />
      {totals.withoutRate > 0 && (
        <Banner tone="warning" message={t('withoutRate', { count: totals.withoutRate })} />
      )}
    </>
  );
}
