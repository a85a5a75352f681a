import { getTimeReport, type ReportView } from '@hourwell/api/time-report';
import type { CalendarDate } from '@hourwell/domain/calendar';
import { periodAround } from '@hourwell/domain/organisation';
import { type ReportEdit, type ReportReview, reviewOf } from '@hourwell/domain/time-report';
import { useMemo } from 'react';
import { useRead } from '../../data/useRead';
import { useShowError } from '../../data/useShowError';
import { useOutboxItems } from '../../outbox/useOutboxItems';
import { useProfile, useSession } from '../../providers/SessionContext';
import { editOutbox, saveEdit, withQueued } from './editOutbox';

export interface Report extends ReportView {
  review: ReportReview;
}

/** The report of the period around `date`, with the edits that are still on their way. */
export function useReport(date: CalendarDate) {
  const period = periodAround(date, useProfile().organisation.periods);
  const { data: view, error, dataUpdatedAt, refetch } = useRead(getTimeReport, { periodStart: period.from });
  const queue = useOutboxItems(editOutbox);
  const data = useMemo((): Report | undefined => {
    if (!view) return undefined;
    const sheet = withQueued(view.sheet, queue);
    return { ...view, sheet, review: reviewOf(sheet) };
  }, [view, queue]);
  return { period, query: { data, error, dataUpdatedAt, refetch } };
}

/** For edits made with one tap. A refusal is toasted. */
export function useEdit({ sheet }: Pick<Report, 'sheet'>) {
  const session = useSession();
  const showError = useShowError();
  return (edit: ReportEdit) => void saveEdit(session, sheet.report.periodStart, edit).catch(showError);
}
