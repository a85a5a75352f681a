import { addDays, weekAround } from '@hourwell/domain/calendar';
import { formatMinutes } from '@hourwell/domain/minutes';
import type { Terms } from '@hourwell/domain/people';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { Card, Divider, KeyValue } from '../../ui';
import { patternRuns } from './patternRuns';
import { detailTexts } from './texts';

export function WorkingTimeCard({ terms }: { terms: Terms }) {
  const t = useTexts(detailTexts);
  const format = useFormat();
  const weekday = (index: number) => format.weekday(addDays(weekAround(terms.from).from, index));
  return (
    <Card>
      <KeyValue label={t('reportingMode')} value={t(`modes.${terms.reportingMode}`)} />
      <KeyValue label={t('hoursPerWeek')} value={formatMinutes(terms.minutesPerWeek)} />
      <KeyValue label={t('daysPerWeek')} value={format.number(terms.daysPerWeek)} />
      <Divider />
      {terms.pattern ? (
        patternRuns(terms.pattern).map(({ first, last, start, end, breakMinutes }) => (
          <KeyValue
            key={first}
            label={first === last ? weekday(first) : `${weekday(first)}–${weekday(last)}`}
            value={`${start}–${end}`}
            hint={breakMinutes > 0 ? t('break', { minutes: breakMinutes }) : null}
          />
        ))
      ) : (
        <KeyValue label={t('schedule')} value={t('rostered')} />
      )}
    </Card>
  );
}
