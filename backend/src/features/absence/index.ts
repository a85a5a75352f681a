import {
  applyForAbsence,
  getAbsence,
  listAbsences,
  previewAbsence,
  requestAbsenceChange,
  withdrawAbsence,
} from '@hourwell/api/absence';
import { route, type ServerFeature } from '../../server';
import { absenceApproval } from './absenceApproval';
import { pageAbsences } from './absenceRepository';
import { apply, preview } from './applying';
import { askForChange, show, withdraw } from './ownAbsence';

export const absenceFeature: ServerFeature = {
  routes: [
    route(listAbsences, ({ db, caller }, { cursor }) => pageAbsences(db, caller.id, cursor)),
    route(getAbsence, show),
    route(previewAbsence, preview),
    route(applyForAbsence, apply),
    route(requestAbsenceChange, askForChange),
    route(withdrawAbsence, withdraw),
  ],
  approvals: [absenceApproval],
};
