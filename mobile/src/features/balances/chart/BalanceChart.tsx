import { type BalanceKind, unitOf } from '@hourwell/domain/balances';
import type { CalendarDate } from '@hourwell/domain/calendar';
import { useMemo, useState } from 'react';
import { type GestureResponderEvent, View } from 'react-native';
import { useFormat } from '../../../i18n/useFormat';
import { useTexts } from '../../../i18n/useTexts';
import { makeStyles } from '../../../ui';
import { statementTexts } from '../statement/statementTexts';
import { useAmountFormat } from '../useAmountFormat';
import { ChartDrawing } from './ChartDrawing';
import { CHART_HEIGHT, chartScale } from './chartScale';
import { type Series, valueOn } from './seriesOf';

const DOT = 12;
/** A finger this close to a marked date means that date. */
const SNAP = 4;

interface BalanceChartProps {
  balance: BalanceKind;
  series: Series;
  selected: CalendarDate;
  onSelect(date: CalendarDate): void;
}

export function BalanceChart({ balance, series, selected, onSelect }: BalanceChartProps) {
  const t = useTexts(statementTexts);
  const format = useFormat();
  const amounts = useAmountFormat();
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const inDays = unitOf(balance) === 'days';
  const scale = useMemo(() => chartScale(series, width, inDays ? 1 : 60), [series, width, inDays]);
  const { from, to, today, steps } = series;
  const said = (date: CalendarDate) => amounts.value(balance, valueOn(series, date));

  function follow({ nativeEvent: { locationX } }: GestureResponderEvent) {
    const marked = [...steps.filter(({ cut }) => cut).map(({ date }) => date), today];
    onSelect(marked.find((date) => Math.abs(scale.x(date) - locationX) <= SNAP) ?? scale.dateAt(locationX));
  }

  return (
    <View
      accessible
      role="img"
      aria-label={t('chart.summary', {
        first: said(from),
        from: format.date(from),
        now: said(today),
        last: said(to),
        to: format.date(to),
      })}
      style={styles.chart}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={follow}
      onResponderMove={follow}
    >
      {width > 0 && (
        // Touches must land on the view above, since their position is given within whatever they hit.
        <View style={styles.untouchable}>
          <ChartDrawing series={series} scale={scale} width={width} unit={inDays ? '' : 'h'} />
          <View
            style={[
              styles.cursor,
              { left: scale.x(selected), top: scale.plot.top, height: scale.plot.bottom - scale.plot.top },
            ]}
          />
          <View style={[styles.dot, { left: scale.x(selected), top: scale.y(valueOn(series, selected)) }]} />
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  chart: { height: CHART_HEIGHT },
  untouchable: { position: 'absolute', pointerEvents: 'none' },
  cursor: { position: 'absolute', width: 1, marginLeft: -0.5, backgroundColor: colors.outline },
  dot: {
    position: 'absolute',
    width: DOT,
    height: DOT,
    margin: -DOT / 2,
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: colors.accent,
    backgroundColor: colors.card,
  },
}));
