import { dayOfMonth } from '@hourwell/domain/calendar';
import { formatMinutes } from '@hourwell/domain/minutes';
import { type Shift, shiftMinutes } from '@hourwell/domain/schedule';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { DateTile, Row, Stack, Text } from '../../ui';
import { scheduleTexts } from '../schedule/scheduleTexts';
import { clockRange, shiftDetails } from '../schedule/shiftWords';

export function ShiftHeading({ shift }: { shift: Shift }) {
  const format = useFormat();
  const details = shiftDetails(useTexts(scheduleTexts), shift);
  return (
    <Row gap="ms">
      <DateTile caption={format.shortMonth(shift.date)} day={String(dayOfMonth(shift.date))} />
      <Stack gap="xxs" grow>
        <Text variant="strong">{`${format.weekday(shift.date)} ${clockRange(shift)}`}</Text>
        {!!details && (
          <Text variant="small" color="muted">
            {details}
          </Text>
        )}
      </Stack>
      <Text variant="strong" tabular>
        {formatMinutes(shiftMinutes(shift))}
      </Text>
    </Row>
  );
}
