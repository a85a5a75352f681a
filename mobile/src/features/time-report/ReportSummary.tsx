import { formatMinutes } from '@hourwell/domain/minutes';
import type { ReportStatus } from '@hourwell/domain/time-report';
import { useTexts } from '../../i18n/useTexts';
import { useOutboxItems } from '../../outbox/useOutboxItems';
import { Card, Icon, ProgressBar, Row, StatusPill, Text, type Tone } from '../../ui';
import { editOutbox } from './editOutbox';
import { timeReportTexts } from './timeReportTexts';
import type { Report } from './useReport';

const TONES: Record<ReportStatus, Tone> = {
  draft: 'neutral',
  submitted: 'warning',
  approved: 'success',
  rejected: 'danger',
};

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
        <StatusPill label={t(`status.${status}`)} tone={TONES[status]} />
      </Row>
      <ProgressBar value={Math.min(1, review.workedMinutes / Math.max(1, expected))} label={t('progress')} />
    </Card>
  );
}
