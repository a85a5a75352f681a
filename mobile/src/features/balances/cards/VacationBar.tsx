import { type Amount, type LeaveYearOutlook, negated, numberOf } from '@hourwell/domain/balances';
import { View } from 'react-native';
import { useTexts } from '../../../i18n/useTexts';
import { makeStyles, Row, Stack, Text, type Tone, useTheme } from '../../../ui';
import { balanceTexts } from '../balanceTexts';
import { useAmountFormat } from '../useAmountFormat';

/** A leave year's days as one bar: taken, booked, pending and left. */
export function VacationBar({ year: { parts, leftToBook } }: { year: LeaveYearOutlook }) {
  const t = useTexts(balanceTexts);
  const amounts = useAmountFormat();
  const styles = useStyles();
  const { tones } = useTheme();
  const shares: { label: string; days: Amount; tone: Tone }[] = [
    { label: t('vacation.taken'), days: negated(parts.taken), tone: 'neutral' },
    { label: t('vacation.booked'), days: negated(parts.booked), tone: 'info' },
    { label: t('vacation.pending'), days: negated(parts.pending), tone: 'warning' },
    { label: t('vacation.left'), days: leftToBook, tone: 'accent' },
  ];
  const drawn = shares.filter(({ days }) => numberOf(days) > 0);
  return (
    <Stack gap="sm">
      <View style={[styles.bar, drawn.length === 0 && styles.empty]}>
        {drawn.map(({ label, days, tone }) => (
          <View key={label} style={{ flexGrow: 100 * numberOf(days), backgroundColor: tones[tone].solid }} />
        ))}
      </View>
      <Row wrap style={styles.legend}>
        {shares.map(({ label, days, tone }) => (
          <Stack key={label} accessible gap="none">
            <Row gap="xs">
              <View style={[styles.dot, { backgroundColor: tones[tone].solid }]} />
              <Text variant="small" color="muted">
                {label}
              </Text>
            </Row>
            <Text variant="heading" tabular>
              {amounts.dayCount(days)}
            </Text>
          </Stack>
        ))}
      </Row>
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  bar: { height: 10, flexDirection: 'row', gap: space.xxs, borderRadius: radius.pill, overflow: 'hidden' },
  empty: { backgroundColor: colors.hairline },
  legend: { justifyContent: 'space-between' },
  dot: { width: 8, height: 8, borderRadius: radius.pill },
}));
