import { isOpen, type ReportDay } from '@hourwell/domain/time-report';
import { useTexts } from '../../../i18n/useTexts';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { Button, Row, Text } from '../../../ui';
import { timeReportTexts } from '../timeReportTexts';
import type { Report } from '../useReport';
import { DayLines } from './DayLines';

export function DiscrepancyMode({ report, day }: { report: Report; day: ReportDay }) {
  const t = useTexts(timeReportTexts);
  const navigation = useAppNavigation();
  const { sheet, review } = report;
  const add = () =>
    navigation.navigate('TimeReportRow', { date: day.date, periodStart: sheet.report.periodStart });
  return (
    <>
      {isOpen(sheet) && (
        <Row gap="ms">
          <Text variant="small" color="muted" grow>
            {t(review.targetMinutes > 0 ? 'discrepancyHint' : 'nothingScheduled')}
          </Text>
          <Button size="small" variant="tinted" icon="plus" label={t('addDeviation')} onPress={add} />
        </Row>
      )}
      <DayLines report={report} onOpen={(date) => navigation.navigate('TimeReportDay', { date })} />
    </>
  );
}
