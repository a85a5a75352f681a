import { formatMinutes, formatSignedMinutes } from '@hourwell/domain/minutes';
import { isOpen, openPeriodFor, type ReportDay } from '@hourwell/domain/time-report';
import { useFormat } from '../../../i18n/useFormat';
import { useTexts } from '../../../i18n/useTexts';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useProfile } from '../../../providers/SessionContext';
import { Button, Card, Row, Stack, Text } from '../../../ui';
import { DayMarks } from '../../schedule/DayMarks';
import { clockRange } from '../../schedule/shiftWords';
import { timeReportTexts } from '../timeReportTexts';
import { type Report, useEdit } from '../useReport';
import { RowList } from './RowList';
import { shownFlex } from './shownFlex';
import { SuggestionCard } from './SuggestionCard';

interface DayProps {
  report: Report;
  day: ReportDay;
}

function DayHeading({ report, day }: DayProps) {
  const t = useTexts(timeReportTexts);
  const flex = shownFlex(report, day);
  return (
    <Row align="flex-start">
      <Stack gap="xxs" grow>
        <Text variant="heading" role="heading">
          {useFormat().longDay(day.date)}
        </Text>
        <Text variant="small" color="muted">
          {day.shifts.length > 0
            ? t('day.scheduled', { times: day.shifts.map(clockRange).join(', '), target: day.targetMinutes })
            : t('day.unscheduled')}
        </Text>
      </Stack>
      <Stack gap="xxs" align="flex-end">
        <Text variant="heading" tabular>
          {formatMinutes(day.workedMinutes)}
        </Text>
        {flex !== null && (
          <Text variant="small" color="muted" tabular>
            {t('day.flex', { flex: formatSignedMinutes(flex) })}
          </Text>
        )}
      </Stack>
    </Row>
  );
}

/** One day's schedule and rows, and the way to add to them. */
export function DayDetail({ report, day }: DayProps) {
  const t = useTexts(timeReportTexts);
  const navigation = useAppNavigation();
  const { periods } = useProfile().organisation;
  const edit = useEdit(report);
  const { date } = day;
  const open = isOpen(report.sheet);
  const add = () =>
    navigation.navigate('TimeReportRow', {
      date,
      periodStart: openPeriodFor(date, report.progress, periods).from,
    });
  const addLabel = t(day.mode === 'discrepancy' ? 'addDeviation' : 'addRow');
  return (
    <Stack gap="ms">
      <DayHeading report={report} day={day} />
      <DayMarks day={day} />
      {day.rows.length > 0 ? (
        <RowList sheet={report.sheet} rows={day.rows} />
      ) : (
        <Card>
          <Row wrap justify="space-between">
            <Text color="muted">{t(day.counted ? 'day.empty' : 'day.notCounted')}</Text>
            {open && day.unreportedMinutes > 0 && (
              <Button
                size="small"
                variant="outlined"
                label={t('fill')}
                onPress={() => edit({ kind: 'fill', dates: [date] })}
              />
            )}
          </Row>
        </Card>
      )}
      {open && day.suggestion && <SuggestionCard report={report} suggestion={day.suggestion} />}
      {day.counted && (
        <Button
          variant={open ? 'tinted' : 'bare'}
          icon="plus"
          label={open ? addLabel : t('addCorrection')}
          onPress={add}
        />
      )}
    </Stack>
  );
}
