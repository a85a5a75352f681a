import { formatMinutes } from '@hourwell/domain/minutes';
import { statusTones } from '../../components/statusTones';
import { useTexts } from '../../i18n/useTexts';
import { useOutboxItems } from '../../outbox/useOutboxItems';
import { Card, Icon, ProgressBar, Row, StatusPill, Text } from '../../ui';
import { editOutbox } from './editOutbox';
import { timeReportTexts } from './timeReportTexts';
import type { Report } from './useReport';

export function ReportSummary({ report: { sheet, review } }: { report: Report }) {
  const t = useTexts(timeReportTexts);
  const unsent = useOutboxItems(editOutbox).filter(({ refusal }) => !refusal).length;
  const { status } = sheet.report;
  const expected = review.targetMinutes - review.absentMinutes;
  return (
    <Card>
      <Row>
        <Text variant="small" color="muted" grow>
          <Text variant="figure">{formatMinutes(review.workedMinutes)}</Text>
          {` ${t('ofExpected', { expected })}`}
        </Text>
        {unsent > 0 && <Icon name="cloud-upload" color="muted" label={t('unsent', { count: unsent })} />}
        <StatusPill label={t(`status.${status}`)} tone={statusTones[status]} />
      </Row>
      <ProgressBar value={Math.min(1, review.workedMinutes / Math.max(1, expected))} label={t('progress')} />
    </Card>
  );
}
