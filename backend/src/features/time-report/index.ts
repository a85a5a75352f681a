import { editTimeReport, getTimeReport, submitTimeReport } from '@hourwell/api/time-report';
import { route, type ServerFeature } from '../../server';
import { checkTimeSettings } from './checkTimeSettings';
import { editReport } from './editReport';
import { reportChangedEmployment } from './reportLateSchedule';
import { submitReport } from './submitReport';
import { timeApproval } from './timeApproval';
import { periodStarting, viewReport } from './viewReport';

export const timeReportFeature: ServerFeature = {
  routes: [
    route(getTimeReport, (ctx, { periodStart }) =>
      viewReport(ctx, ctx.caller, periodStarting(ctx, periodStart)),
    ),
    route(editTimeReport, editReport),
    route(submitTimeReport, submitReport),
  ],
  approvals: [timeApproval],
  checkSettings: checkTimeSettings,
  afterImport: (ctx, { people }) => reportChangedEmployment(ctx, people),
};
