import type { ScheduleDay } from '@hourwell/api/schedule';
import { formatMinutes, sumMinutes } from '@hourwell/domain/minutes';
import { shiftMinutes } from '@hourwell/domain/schedule';
import { useTexts } from '../../i18n/useTexts';
import { ListRow, makeStyles, Row, RowGroup, Section, Stack, StatusPill, Text } from '../../ui';
import { DayMarks } from './DayMarks';
import { DayTile } from './DayTile';
import { scheduleTexts } from './scheduleTexts';
import { clockRange, shiftDetails } from './shiftWords';

export const scheduledMinutes = (days: readonly ScheduleDay[]) =>
  sumMinutes(days.flatMap(({ shifts }) => shifts.map(shiftMinutes)));

function Workday({ day }: { day: ScheduleDay }) {
  const t = useTexts(scheduleTexts);
  const { date, shifts } = day;
  return (
    <ListRow
      leading={<DayTile date={date} />}
      title={shifts.map(clockRange).join(', ')}
      subtitle={shifts.flatMap((shift) => shiftDetails(t, shift) || []).join('\n')}
      value={formatMinutes(scheduledMinutes([day]))}
    >
      {shifts.some(({ open }) => open) && <StatusPill tone="success" label={t('extraShift')} />}
      <DayMarks day={day} />
    </ListRow>
  );
}

function DayOff({ day }: { day: ScheduleDay }) {
  const t = useTexts(scheduleTexts);
  return (
    <Row accessible gap="ms" style={useStyles().dayOff}>
      <DayTile date={day.date} />
      <Stack gap="xxs" grow>
        <Text color="muted">{t('dayOff')}</Text>
        <DayMarks day={day} />
      </Stack>
    </Row>
  );
}

/** With a title, it also shows the days' total. */
export function ScheduleWeek({ title, days }: { title?: string; days: readonly ScheduleDay[] }) {
  const rows = (
    <RowGroup>
      {days.map((day) =>
        day.shifts.length > 0 ? <Workday key={day.date} day={day} /> : <DayOff key={day.date} day={day} />,
      )}
    </RowGroup>
  );
  if (!title) return rows;
  return (
    <Section title={title} detail={formatMinutes(scheduledMinutes(days))}>
      {rows}
    </Section>
  );
}

const useStyles = makeStyles(({ space }) => ({
  dayOff: { paddingHorizontal: space.md, paddingVertical: space.ms },
}));
