import { type CalendarDate, dateOf, monthAround, monthKey, yearOf } from '@hourwell/domain/calendar';
import { useErrorText } from '../../../i18n/useErrorText';
import { useFormat } from '../../../i18n/useFormat';
import { useTexts } from '../../../i18n/useTexts';
import { Banner, ListRow, RowGroup, Sheet, Spinner } from '../../../ui';
import { tripTexts } from '../tripTexts';
import { useShareLog } from './useShareLog';

export function ShareSheet({ month, onClose }: { month: CalendarDate; onClose(): void }) {
  const t = useTexts(tripTexts);
  const format = useFormat();
  const errorText = useErrorText();
  const share = useShareLog();
  const year = yearOf(month);
  const periods = [
    { name: monthKey(month), title: format.month(month), range: monthAround(month) },
    {
      name: String(year),
      title: t('share.year', { year }),
      range: { from: dateOf(year, 1, 1), to: dateOf(year, 12, 31) },
    },
  ];

  return (
    <Sheet title={t('share.title')} onClose={onClose}>
      {share.error && <Banner tone="danger" message={errorText(share.error)} />}
      {share.data === false && <Banner message={t('share.nothing')} />}
      <RowGroup>
        {periods.map((period) => (
          <ListRow
            key={period.name}
            icon="file-text"
            title={period.title}
            disabled={share.isPending}
            trailing={share.isPending && share.variables.name === period.name && <Spinner />}
            onPress={() => share.mutate(period, { onSuccess: (shared) => shared && onClose() })}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
