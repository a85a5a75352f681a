import { formatMinutes } from '@hourwell/domain/minutes';
import {
  type GridLine,
  isOpen,
  lineKey,
  type ReportDay,
  type TimeRow,
  totalMinutes,
} from '@hourwell/domain/time-report';
import { ScrollView, StyleSheet } from 'react-native';
import { useLanguage, useTexts } from '../../../i18n/useTexts';
import { useToday } from '../../../providers/SessionContext';
import { Card, Row, Text, useLayout } from '../../../ui';
import { scheduleTexts } from '../../schedule/scheduleTexts';
import { clockRange } from '../../schedule/shiftWords';
import { weeksOf } from '../../schedule/weeksOf';
import { dayFlag } from '../day/dayFlag';
import { shownFlex } from '../day/shownFlex';
import { timeReportTexts } from '../timeReportTexts';
import type { Report } from '../useReport';
import { useReportWords } from '../useReportWords';
import { DateCell, TotalCell } from './edgeCells';
import { GridColumn } from './GridColumn';
import { HoursCell } from './HoursCell';

const WIDTHS = { date: 60, schedule: 150, line: 68, total: 56 };

const hoursOf = (rows: readonly TimeRow[]) => (rows.length > 0 ? formatMinutes(totalMinutes(rows)) : '');

/** Days run down and lines across. The dates and the totals stay in place while the lines scroll. */
export function HoursGrid({ report, lines }: { report: Report; lines: readonly GridLine[] }) {
  const t = useTexts(timeReportTexts);
  const schedule = useTexts(scheduleTexts);
  const words = useReportWords();
  const language = useLanguage();
  const today = useToday();
  const { fontScale, isTablet } = useLayout();
  const scale = Math.min(Math.max(fontScale, 1), 2);
  const { sheet, review } = report;
  const { periodStart, dimensionValues } = sheet.report;
  const shared = { weeks: weeksOf(review.days), scale, today };
  const allRows = review.days.flatMap(({ rows }) => rows);
  const awayOn = (day: ReportDay) =>
    (day.absences[0] ?? (day.shifts.length === 0 ? day.holiday : null))?.name[language] ?? null;

  function lineColumn(line: GridLine) {
    const key = lineKey(line);
    const name = words.line(line, isTablet ? dimensionValues : []);
    const rows = allRows.filter((row) => lineKey(row) === key);
    const savedOn = ({ date }: ReportDay) => hoursOf(rows.filter((row) => row.date === date));
    return (
      <GridColumn
        key={key}
        {...shared}
        width={WIDTHS.line}
        grows
        heading={() => name}
        footing={hoursOf(rows)}
      >
        {(day) =>
          isOpen(sheet) && day.counted && day.mode !== 'discrepancy' ? (
            <HoursCell
              periodStart={periodStart}
              date={day.date}
              line={line}
              name={name}
              saved={savedOn(day)}
            />
          ) : (
            <Text align="center" tabular>
              {savedOn(day)}
            </Text>
          )
        }
      </GridColumn>
    );
  }

  return (
    <Card flush>
      <Row gap="none" align="flex-start">
        <GridColumn
          {...shared}
          width={WIDTHS.date}
          heading={(week) => t('grid.week', { week })}
          footing={t('grid.total')}
        >
          {({ date }) => <DateCell date={date} />}
        </GridColumn>
        {isTablet && (
          <GridColumn
            {...shared}
            width={WIDTHS.schedule}
            heading={() => schedule('title')}
            footing={formatMinutes(review.targetMinutes)}
          >
            {(day) => (
              <Text variant="small" color="muted" align="center" numberOfLines={2}>
                {awayOn(day) ?? day.shifts.map(clockRange).join(', ')}
              </Text>
            )}
          </GridColumn>
        )}
        <ScrollView
          horizontal
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.lines}
        >
          {lines.map(lineColumn)}
        </ScrollView>
        <GridColumn
          {...shared}
          width={WIDTHS.total}
          last
          heading={() => t('grid.total')}
          footing={hoursOf(allRows)}
        >
          {(day) => (
            <TotalCell
              total={hoursOf(day.rows)}
              flex={shownFlex(report, day)}
              flag={dayFlag(t, sheet, day, today)}
              away={awayOn(day)}
            />
          )}
        </GridColumn>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ lines: { flexGrow: 1 } });
