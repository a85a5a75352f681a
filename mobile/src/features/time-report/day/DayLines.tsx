import type { CalendarDate } from '@hourwell/domain/calendar';
import { formatMinutes, formatSignedMinutes, sumMinutes } from '@hourwell/domain/minutes';
import { type ReportDay, type TimeRow, totalMinutes } from '@hourwell/domain/time-report';
import { useTexts } from '../../../i18n/useTexts';
import { Grid, ListRow, RowGroup, Section, StatusPill } from '../../../ui';
import { DayMarks } from '../../schedule/DayMarks';
import { DayTile } from '../../schedule/DayTile';
import { scheduleTexts } from '../../schedule/scheduleTexts';
import { clockRange, dotted } from '../../schedule/shiftWords';
import { weeksOf } from '../../schedule/weeksOf';
import { timeReportTexts } from '../timeReportTexts';
import type { Report } from '../useReport';
import { useReportWords } from '../useReportWords';
import { shownFlex } from './shownFlex';

interface DayLinesProps {
  report: Report;
  onOpen?(date: CalendarDate): void;
}

function DayLine({ report, day, onOpen }: DayLinesProps & { day: ReportDay }) {
  const t = useTexts(timeReportTexts);
  const words = useReportWords();
  const { date, rows, suggestion } = day;
  const flex = shownFlex(report, day);
  const describe = (row: TimeRow) =>
    dotted(
      rows.length > 1 && formatMinutes(row.minutes),
      t(`row.${row.source}`),
      words.costing(row),
      row.comment,
    );
  const times = rows.flatMap((row) => (row.start ? clockRange(row) : [])).join(', ');
  const unworked = t(day.unreportedMinutes > 0 ? 'day.unreported' : 'day.notWorked');
  return (
    <ListRow
      leading={<DayTile date={date} />}
      title={rows.length > 0 ? times || t('row.hours') : unworked}
      subtitle={rows.map(describe).join('\n')}
      value={rows.length > 0 || flex !== null ? formatMinutes(day.workedMinutes) : null}
      valueHint={flex === null ? null : formatSignedMinutes(flex)}
      onPress={onOpen && (() => onOpen(date))}
    >
      <DayMarks day={day} />
      {suggestion && (
        <StatusPill
          tone="warning"
          label={t('suggestion.punched', { total: totalMinutes(suggestion.pairs) })}
        />
      )}
    </ListRow>
  );
}

const hasContent = (day: ReportDay) =>
  day.targetMinutes > 0 || day.rows.length > 0 || day.suggestion !== null;

/** The period week by week, leaving out days with neither work nor schedule. */
export function DayLines(props: DayLinesProps) {
  const schedule = useTexts(scheduleTexts);
  return (
    <Grid minWidth={320} gap="md">
      {weeksOf(props.report.review.days)
        .filter(({ days }) => days.some(hasContent))
        .map(({ week, days }) => (
          <Section
            key={week}
            title={schedule('week', { week })}
            detail={formatMinutes(sumMinutes(days.map((day) => day.workedMinutes)))}
          >
            <RowGroup>
              {days.filter(hasContent).map((day) => (
                <DayLine key={day.date} day={day} {...props} />
              ))}
            </RowGroup>
          </Section>
        ))}
    </Grid>
  );
}
