import moment from 'moment';
import { useUi, type DatePickerProps } from '../foundation/useUi';

interface Props<Day extends string> extends Omit<DatePickerProps, 'value' | 'onPick'> {
  value: Day | null;
  onPick(date: Day): void;
}

/** The platform's date picker, open while it is mounted. With no value it starts as near today as it may. */
export function DatePicker<Day extends string>({ value, onPick, ...rest }: Props<Day>) {
  const { device } = useUi();
  let start = value || moment().format(moment.HTML5_FMT.DATE);
  if (rest.min && start < rest.min) start = rest.min;
  if (rest.max && start > rest.max) start = rest.max;
  return <device.DatePicker {...rest} value={start} onPick={(date) => onPick(date as Day)} />;
}
