import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import moment from 'moment';
import { useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { Button, Sheet, Stack, useTheme, useUi, type DatePickerProps } from '../../ui';

// The pickers work in the phone's zone, so a day goes in and comes out in that zone.
const toDay = (date: Date) => moment(date).format(moment.HTML5_FMT.DATE);
const toPickerDates = ({ value, min, max }: Pick<DatePickerProps, 'value' | 'min' | 'max'>) => ({
  value: moment(value).hour(12).toDate(),
  // The pickers throw when no day is allowed. The form then refuses the day, and says why.
  minimumDate: min && min <= (max ?? min) ? moment(min).toDate() : undefined,
  maximumDate: max ? moment(max).endOf('day').toDate() : undefined,
});

export function NativeDatePicker(props: DatePickerProps) {
  return Platform.OS === 'android' ? <AndroidDialog {...props} /> : <IosCalendar {...props} />;
}

function AndroidDialog(props: DatePickerProps) {
  const latest = useRef(props);
  useEffect(() => {
    latest.current = props;
  });
  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      ...toPickerDates(latest.current),
      onValueChange: (_event, date) => latest.current.onPick(toDay(date)),
      onDismiss: () => latest.current.onDismiss(),
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);
  return null;
}

/** Turning the month wheel changes the value too, so the choice is confirmed with a button. */
function IosCalendar({ title, value, min, max, onPick, onDismiss }: DatePickerProps) {
  const { colors, dark } = useTheme();
  const { labels, locale } = useUi();
  const [day, setDay] = useState(value);
  return (
    <Sheet
      title={title}
      onClose={onDismiss}
      footer={<Button label={labels.done} onPress={() => onPick(day)} />}
    >
      <Stack align="center">
        <DateTimePicker
          mode="date"
          display="inline"
          {...toPickerDates({ value: day, min, max })}
          locale={locale}
          accentColor={colors.accent}
          themeVariant={dark ? 'dark' : 'light'}
          onValueChange={(_event, date) => setDay(toDay(date))}
        />
      </Stack>
    </Sheet>
  );
}
