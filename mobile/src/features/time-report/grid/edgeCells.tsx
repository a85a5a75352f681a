import { type CalendarDate, dayOfMonth } from '@hourwell/domain/calendar';
import { formatSignedMinutes } from '@hourwell/domain/minutes';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../../i18n/useFormat';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { Icon, Tappable, Text } from '../../../ui';

/** Opens the day, for clock times, comments and punches. */
export function DateCell({ date }: { date: CalendarDate }) {
  const format = useFormat();
  const navigation = useAppNavigation();
  return (
    <Tappable
      feedback="highlight"
      onPress={() => navigation.navigate('TimeReportDay', { date })}
      style={styles.cell}
    >
      <Text
        variant="smallStrong"
        color="accent"
        tabular
      >{`${format.weekday(date)} ${dayOfMonth(date)}`}</Text>
    </Tappable>
  );
}

interface TotalCellProps {
  total: string;
  flex: number | null;
  /** Why the day needs a look. */
  flag: string | null;
  /** The absence or holiday that explains an empty day. */
  away: string | null;
}

export function TotalCell({ total, flex, flag, away }: TotalCellProps) {
  return (
    <View style={styles.cell}>
      {!!total && (
        <Text variant="smallStrong" tabular>
          {total}
        </Text>
      )}
      {flag !== null && <Icon name="circle-alert" size={15} color="warning" label={flag} />}
      {flag === null && flex !== null && (
        <Text variant="tiny" color="muted" tabular>
          {formatSignedMinutes(flex)}
        </Text>
      )}
      {flag === null && !total && away !== null && (
        <Icon name="calendar-off" size={16} color="muted" label={away} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ cell: { flex: 1, alignItems: 'center', justifyContent: 'center' } });
