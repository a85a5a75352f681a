import type { InputOf } from '@hourwell/api';
import { editTimeReport, getTimeReport } from '@hourwell/api/time-report';
import type { CalendarDate } from '@hourwell/domain/calendar';
import { Refusal } from '@hourwell/domain/refusal';
import {
  applyEdit,
  progressAfter,
  type ReportEdit,
  type TimeReport,
  type Timesheet,
  tryEdit,
} from '@hourwell/domain/time-report';
import { v4 as uuid } from 'uuid';
import { queryKeyOf } from '../../data/queryKeyOf';
import type { OutboxItem, OutboxKind } from '../../outbox/OutboxKind';
import type { Session } from '../../store/Session';

export type QueuedEdit = InputOf<typeof editTimeReport>;

const viewKey = (periodStart: CalendarDate) => queryKeyOf(getTimeReport, { periodStart });

/** Shows the server's answer at once. A read already on its way could be older, so it is dropped. */
export async function showReport({ queryClient }: Session, report: TimeReport) {
  const queryKey = viewKey(report.periodStart);
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(
    queryKey,
    (view) =>
      view && { ...view, sheet: { ...view.sheet, report }, progress: progressAfter(view.progress, report) },
  );
}

export const editOutbox: OutboxKind<QueuedEdit> = {
  name: 'time-report',
  ordered: true,
  send: async (edit, session) => showReport(session, await session.client.call(editTimeReport, edit)),
};

/** The sheet as it will be once the server has the queue. An edit that no longer fits is left for it to refuse. */
export const withQueued = (stored: Timesheet, queue: readonly OutboxItem<QueuedEdit>[]) =>
  queue.reduce((sheet, { payload: { id, periodStart, edit }, refusal }) => {
    if (refusal || periodStart !== sheet.report.periodStart) return sheet;
    const after = tryEdit(sheet, edit, id);
    return after instanceof Refusal ? sheet : after;
  }, stored);

/** Checks an edit by the server's own rules, and resolves when it is on disk. Rejects with the refusal. */
export async function saveEdit(
  { queryClient, outbox }: Session,
  periodStart: CalendarDate,
  edit: ReportEdit,
) {
  const id = uuid();
  const view = queryClient.getQueryData(viewKey(periodStart));
  if (view) applyEdit(withQueued(view.sheet, outbox.itemsOf(editOutbox)), edit, id);
  await outbox.add(editOutbox, id, { id, periodStart, edit });
}
