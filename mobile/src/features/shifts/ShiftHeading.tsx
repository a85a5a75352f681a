import { dayOfMonth } from '@hourwell/domain/calendar';
import { formatMinutes } from '@hourwell/domain/minutes';
import { type Shift, shiftMinutes } from '@hourwell/domain/schedule';
import type { PropsWithChildren, ReactNode } from 'react';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { DateTile, Row, Stack, Text } from '../../ui';
import { scheduleTexts } from '../schedule/scheduleTexts';
import { clockRange, dotted, shiftDetails } from '../schedule/shiftWords';

export function ShiftHeading({
  shift,
  trailing,
  children,
}: PropsWithChildren<{ shift: Shift; trailing?: ReactNode }>) {
  const format = useFormat();
  const details = dotted(
    `${formatMinutes(shiftMinutes(shift))}\u00a0h`,
    shiftDetails(useTexts(scheduleTexts), shift),
  );
  return (
    <Row gap="ms">
      <DateTile caption={format.shortMonth(shift.date)} day={String(dayOfMonth(shift.date))} />
      <Stack gap="xxs" grow>
        <Text variant="strong">{`${format.weekday(shift.date)} ${clockRange(shift)}`}</Text>
        <Text variant="small" color="muted">
          {details}
        </Text>
        {children}
      </Stack>
      {trailing}
    </Row>
  );
}
