import {
  makeStyles,
  Sheet,
  Stepper,
  Tappable,
  Text,
  TextField,
  useUi,
  type DatePickerProps,
} from '@hourwell/mobile/src/ui';
import moment from 'moment';
import { useState } from 'react';
import { View } from 'react-native';

const iso = moment.HTML5_FMT.DATE;

/** In place of the system's date picker: tap a day, or type a whole date. */
export function CalendarSheet({ title, value, min, max, onPick, onDismiss }: DatePickerProps) {
  const styles = useStyles();
  const { locale } = useUi();
  const [month, setMonth] = useState(() => moment(value).locale(locale).startOf('month'));
  const [typed, setTyped] = useState('');
  const allowed = (day: string) => !(min && day < min) && !(max && day > max);
  const step = (months: number) => () => setMonth(month.clone().add(months, 'month'));
  const days = Array.from({ length: month.daysInMonth() }, (_, index) =>
    month.clone().add(index, 'day').format(iso),
  );

  function type(text: string) {
    setTyped(text);
    if (moment(text, iso, true).isValid() && allowed(text)) onPick(text);
  }

  return (
    <Sheet title={title} onClose={onDismiss}>
      <Stepper
        label={month.format('MMMM YYYY')}
        previous={{ label: 'Earlier month', onPress: step(-1) }}
        next={{ label: 'Later month', onPress: step(1) }}
      />
      <View style={styles.month}>
        {[1, 2, 3, 4, 5, 6, 7].map((weekday) => (
          <Text key={weekday} variant="caption" color="muted" align="center" style={styles.cell}>
            {month.clone().isoWeekday(weekday).format('dd')}
          </Text>
        ))}
        {Array.from({ length: month.isoWeekday() - 1 }, (_, index) => (
          <View key={index} style={styles.cell} />
        ))}
        {days.map((day, index) => (
          <Tappable
            key={day}
            aria-label={day}
            disabled={!allowed(day)}
            onPress={() => onPick(day)}
            style={[styles.cell, styles.day, day === value && styles.chosen]}
          >
            <Text color={day === value ? 'onAccent' : 'text'}>{index + 1}</Text>
          </Tappable>
        ))}
      </View>
      <TextField label="YYYY-MM-DD" kind="code" value={typed} onChangeText={type} />
    </Sheet>
  );
}

const useStyles = makeStyles(({ colors, radius, size }) => ({
  month: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '14.28%' },
  day: { height: size.touch, alignItems: 'center', justifyContent: 'center', borderRadius: radius.md },
  chosen: { backgroundColor: colors.accent },
}));
