import { cancelShiftRequest, listOpenShifts, requestShift } from '@hourwell/api/shifts';
import { route, type ServerFeature } from '../../server';
import { shiftApproval } from './shiftApproval';
import { askForShift, cancelRequest, listOffers } from './shiftRequests';

export const shiftsFeature: ServerFeature = {
  routes: [
    route(listOpenShifts, listOffers),
    route(requestShift, askForShift),
    route(cancelShiftRequest, cancelRequest),
  ],
  approvals: [shiftApproval],
};
