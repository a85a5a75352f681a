import type { ReactNode } from 'react';
import Svg, { Circle, Line } from 'react-native-svg';
import { useTexts } from '../../../i18n/useTexts';
import { Row, Text, useTheme } from '../../../ui';
import { statementTexts } from '../statement/statementTexts';
import { FORECAST_DASHES } from './ChartDrawing';
import type { Series } from './seriesOf';

function Key({ label, children }: { label: string; children: ReactNode }) {
  return (
    <Row gap="xs">
      <Svg width={15} height={10}>
        {children}
      </Svg>
      <Text variant="small" color="muted">
        {label}
      </Text>
    </Row>
  );
}

export function ChartLegend({ series }: { series: Series }) {
  const t = useTexts(statementTexts);
  const { tones } = useTheme();
  const stroke = { x1: 0, x2: 15, y1: 5, y2: 5, stroke: tones.accent.solid, strokeWidth: 2.25 };
  const cut = series.steps.find((step) => step.cut)?.cut;
  return (
    <Row aria-hidden wrap gap="ms">
      <Key label={t('chart.history')}>
        <Line {...stroke} />
      </Key>
      <Key label={t('chart.forecast')}>
        <Line {...stroke} strokeDasharray={FORECAST_DASHES} />
      </Key>
      {cut && (
        <Key label={t(`chart.${cut}`)}>
          <Circle cx={9} cy={5} r={4} fill={tones.warning.solid} />
        </Key>
      )}
    </Row>
  );
}
