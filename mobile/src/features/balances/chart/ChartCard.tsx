import { type CalendarDate, isWithin, monthsIn } from '@hourwell/domain/calendar';
import { useMemo, useState } from 'react';
import { useFormat } from '../../../i18n/useFormat';
import { useTexts } from '../../../i18n/useTexts';
import { Card, IconButton, KeyValue, Row, Stack, Text } from '../../../ui';
import type { BalanceLines } from '../BalanceLines';
import { statementTexts } from '../statement/statementTexts';
import { useAmountFormat } from '../useAmountFormat';
import { BalanceChart } from './BalanceChart';
import { ChartLegend } from './ChartLegend';
import { seriesOf, valueOn } from './seriesOf';

/** History and forecast, as a chart that answers a touch or as a table. */
export function ChartCard({
  balance,
  summary,
  lines,
  forecast,
  from,
}: BalanceLines & { from: CalendarDate }) {
  const t = useTexts(statementTexts);
  const format = useFormat();
  const amounts = useAmountFormat();
  const series = useMemo(
    () => seriesOf({ balance, summary, lines, forecast }, from),
    [balance, summary, lines, forecast, from],
  );
  const [touched, setTouched] = useState<CalendarDate | null>(null);
  const [asTable, setAsTable] = useState(false);
  const { today, steps } = series;
  const date = touched && !asTable && isWithin(touched, series) ? touched : today;
  const cuts = steps.flatMap((step) =>
    step.cut && step.date === date ? `${t(`chart.${step.cut}`)} ${amounts.change(balance, step.change)}` : [],
  );
  const when = date === today ? t(balance === 'vacation' ? 'chart.inHand' : 'chart.today') : format.day(date);

  return (
    <Card>
      <Row>
        <Stack accessible gap="none" grow>
          <Text variant="small" color="muted" numberOfLines={1}>
            {[when, ...(date > today && cuts.length === 0 ? [t('chart.forecast')] : cuts)].join(' · ')}
          </Text>
          <Text variant="figure">{amounts.value(balance, valueOn(series, date))}</Text>
        </Stack>
        <IconButton
          icon={asTable ? 'chart-line' : 'table'}
          label={t(asTable ? 'chart.showChart' : 'chart.showTable')}
          onPress={() => setAsTable(!asTable)}
        />
      </Row>
      {asTable ? (
        <Stack gap="xs">
          <Text variant="caption" color="muted">
            {t('chart.monthEnds')}
          </Text>
          {monthsIn(series).map(({ to }) => (
            <KeyValue
              key={to}
              label={to > today ? t('chart.forecastFor', { month: format.month(to) }) : format.month(to)}
              value={amounts.value(balance, valueOn(series, to))}
            />
          ))}
        </Stack>
      ) : (
        <>
          <BalanceChart balance={balance} series={series} selected={date} onSelect={setTouched} />
          <ChartLegend series={series} />
        </>
      )}
    </Card>
  );
}
