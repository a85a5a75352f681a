import { type CalendarDate, dateAt } from '@hourwell/domain/calendar';
import { deadlineFor } from '@hourwell/domain/organisation';
import { nextToSubmit, periodOf } from '@hourwell/domain/time-report';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { useProfile, useToday } from '../../providers/SessionContext';
import { Banner } from '../../ui';
import { PunchFlags } from './PunchFlags';
import { RefusedEdits } from './RefusedEdits';
import { timeReportTexts } from './timeReportTexts';
import type { Report } from './useReport';

export function StatusNotice({ report: { sheet } }: { report: Report }) {
  const t = useTexts(timeReportTexts);
  const { status, submittedAt, decidedAt, decidedBy, rejectComment } = sheet.report;
  const at = decidedAt ?? submittedAt;
  if (status === 'draft' || at === null) return null;
  const text = t(`notice.${status}`, { name: decidedBy ?? '', date: dateAt(at, sheet.zone) });
  if (status === 'rejected') return <Banner tone="danger" title={text} message={rejectComment ?? ''} />;
  return <Banner tone="neutral" icon="lock" message={text} />;
}

export function ReportNotices({ report, onShow }: { report: Report; onShow(date: CalendarDate): void }) {
  const t = useTexts(timeReportTexts);
  const format = useFormat();
  const today = useToday();
  const { organisation } = useProfile();
  const due = nextToSubmit(report, report.progress, organisation.periods);
  return (
    <>
      <StatusNotice report={report} />
      {due.from < report.sheet.report.periodStart && due.to < today && (
        <Banner
          tone="warning"
          message={t('notice.due', {
            period: format.range(due),
            deadline: format.dayAndTime(deadlineFor('submitTime', due.to, organisation)),
          })}
          action={{ label: t('notice.openDue'), onPress: () => onShow(due.to) }}
        />
      )}
      <RefusedEdits progress={report.progress} />
      <PunchFlags report={report} dates={periodOf(report.sheet.report)} />
    </>
  );
}
