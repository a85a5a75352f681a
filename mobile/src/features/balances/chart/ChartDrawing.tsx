import { Fragment, memo } from 'react';
import Svg, { Circle, G, Line, Path, Text as SvgText } from 'react-native-svg';
import { formatMinutes } from '@hourwell/domain/minutes';
import { useFormat } from '../../../i18n/useFormat';
import { useTexts } from '../../../i18n/useTexts';
import { useTheme } from '../../../ui';
import { statementTexts } from '../statement/statementTexts';
import { CHART_HEIGHT, type ChartScale } from './chartScale';
import type { Series } from './seriesOf';

export const FORECAST_DASHES = '5 5';

interface ChartDrawingProps {
  series: Series;
  scale: ChartScale;
  width: number;
  /** Follows each value on the axis. */
  unit: string;
}

/** All of the chart that stays put under a finger. */
export const ChartDrawing = memo(function ChartDrawing({ series, scale, width, unit }: ChartDrawingProps) {
  const t = useTexts(statementTexts);
  const format = useFormat();
  const { colors, tones, typography } = useTheme();
  const { from, to, today, steps, limits } = series;
  const { plot, x, y } = scale;
  const history = scale.path({ from, to: today });
  const across = (at: number) => ({ x1: plot.left, x2: plot.right, y1: at, y2: at });
  const label = { fontSize: typography.tiny.fontSize, fill: colors.muted };

  return (
    <Svg width={width} height={CHART_HEIGHT}>
      <Path d={`${history}V${y(0)}H${plot.left}Z`} fill={tones.accent.tint} />
      {scale.ticks.map((tick) => (
        <Fragment key={tick.label}>
          <Line {...across(tick.y)} stroke={tick.label === 0 ? colors.outline : colors.hairline} />
          <SvgText {...label} x={plot.left - 5} y={tick.y + 4} textAnchor="end">
            {format.number(tick.label) + (tick.label === 0 ? '' : unit)}
          </SvgText>
        </Fragment>
      ))}
      {scale.monthStarts.map((date) => (
        <Fragment key={date}>
          <Line x1={x(date)} x2={x(date)} y1={plot.bottom} y2={plot.bottom + 5} stroke={colors.outline} />
          <SvgText {...label} x={x(date) + 2} y={CHART_HEIGHT - 5}>
            {format.shortMonth(date)}
          </SvgText>
        </Fragment>
      ))}
      {limits.map(({ kind, value }) => (
        <Fragment key={kind}>
          <Line {...across(y(value))} stroke={tones.warning.solid} strokeDasharray="2 3" />
          <SvgText {...label} x={plot.left + 4} y={y(value) - 5} fill={tones.warning.text}>
            {t(`chart.${kind}`, { limit: formatMinutes(value) })}
          </SvgText>
        </Fragment>
      ))}
      <G fill="none" stroke={tones.accent.solid} strokeWidth={2.25} strokeLinejoin="round">
        <Path d={history} strokeLinecap="round" />
        <Path d={scale.path({ from: today, to })} strokeDasharray={FORECAST_DASHES} />
      </G>
      {steps
        .filter(({ cut }) => cut)
        .map(({ date, value }) => (
          <Circle
            key={date}
            cx={x(date)}
            cy={y(value)}
            r={5}
            fill={tones.warning.solid}
            stroke={colors.card}
            strokeWidth={2}
          />
        ))}
    </Svg>
  );
});
