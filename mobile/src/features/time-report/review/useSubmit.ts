import { CallFailure } from '@hourwell/api';
import { getTimeReport, submitTimeReport } from '@hourwell/api/time-report';
import { dateAt } from '@hourwell/domain/calendar';
import { type ReportReview, reviewOf, timeRefusal } from '@hourwell/domain/time-report';
import { useMutation } from '@tanstack/react-query';
import { queryKeyOf } from '../../../data/queryKeyOf';
import { useShowError } from '../../../data/useShowError';
import { useSession } from '../../../providers/SessionContext';
import { refreshAfterWrite } from '../../../store/lastLists';
import type { Session } from '../../../store/Session';
import { punchOutbox } from '../../punch/punchOutbox';
import { editOutbox, showReport } from '../editOutbox';
import type { Report } from '../useReport';

const figuresOf = ({ workedMinutes, flexMinutes, suggestions }: ReportReview) =>
  JSON.stringify([workedMinutes, flexMinutes, suggestions.map(({ choices }) => choices)]);

/** Sends queued punches and edits first, and stops if the report is then not what the person reviewed. */
async function submit(session: Session, { sheet, review }: Report) {
  const { outbox, client, queryClient } = session;
  const { periodStart, periodEnd } = sheet.report;
  const sent = await Promise.all([outbox.flush(punchOutbox), outbox.flush(editOutbox)]);
  if (sent.includes(false)) throw new CallFailure('offline');
  const needsRepair =
    outbox.itemsOf(editOutbox).some(({ payload }) => payload.periodStart === periodStart) ||
    outbox.itemsOf(punchOutbox).some(({ payload }) => dateAt(payload.at, sheet.zone) <= periodEnd);
  if (needsRepair) throw timeRefusal('repair-first');

  const current = await client.call(getTimeReport, { periodStart });
  queryClient.setQueryData(queryKeyOf(getTimeReport, { periodStart }), current);
  if (figuresOf(reviewOf(current.sheet)) !== figuresOf(review)) throw timeRefusal('changed');
  await showReport(session, await client.call(submitTimeReport, { periodStart }));
}

export function useSubmit(onSuccess: () => void) {
  const session = useSession();
  const showError = useShowError();
  return useMutation({
    mutationFn: (report: Report) => submit(session, report),
    onSuccess,
    onError: (error) => showError(error),
    onSettled: () => refreshAfterWrite(session.queryClient),
  });
}
