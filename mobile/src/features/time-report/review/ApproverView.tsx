import type { ReportView } from '@hourwell/api/time-report';
import { nextToApprove, reviewOf, timeRefusal } from '@hourwell/domain/time-report';
import { useMemo } from 'react';
import { useErrorText } from '../../../i18n/useErrorText';
import { useTexts } from '../../../i18n/useTexts';
import { useProfile } from '../../../providers/SessionContext';
import { Banner } from '../../../ui';
import { Corrections } from '../Corrections';
import { DayLines } from '../day/DayLines';
import { ReportTotals } from './ReportTotals';
import { reviewTexts } from './reviewTexts';
import { WorkedWhileAbsent } from './WorkedWhileAbsent';

export function ApproverView({ detail }: { detail: ReportView }) {
  const t = useTexts(reviewTexts);
  const errorText = useErrorText();
  const report = useMemo(() => ({ ...detail, review: reviewOf(detail.sheet) }), [detail]);
  const { hasPendingAbsence, unreported, suggestions } = report.review;
  const { periodStart, rejectComment } = detail.sheet.report;
  const due = nextToApprove(detail, detail.progress, useProfile().organisation.periods);
  const findings = [
    unreported.length > 0 && t('unreported', { count: unreported.length }),
    suggestions.length > 0 && t('punchesDiffer', { count: suggestions.length }),
  ].filter(Boolean);
  return (
    <>
      {due.from < periodStart && (
        <Banner tone="danger" message={errorText(timeRefusal('approve-earlier-first', { ...due }))} />
      )}
      {hasPendingAbsence && <Banner tone="danger" message={errorText(timeRefusal('absence-pending'))} />}
      {!!rejectComment && <Banner title={t('rejectedBefore')} message={rejectComment} />}
      {findings.length > 0 && <Banner tone="warning" message={findings.join('\n')} />}
      <WorkedWhileAbsent report={report} />
      <ReportTotals report={report} />
      <Corrections report={report} />
      <DayLines report={report} />
    </>
  );
}
