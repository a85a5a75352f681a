import {
  type Absence,
  type AbsenceAction,
  applicationSchema,
  changeRequestSchema,
} from '@hourwell/domain/absence';
import type { AbsenceEffect, Amount } from '@hourwell/domain/balances';
import { cursorSchema, idSchema, type Page } from '@hourwell/domain/input';
import type { RefusalData } from '@hourwell/domain/refusal';
import { z } from 'zod';
import { defineRead, defineWrite } from '../Call';

/** The same for the employee and, as the detail of an `approve_absence` task, for the approver. */
export interface AbsenceFigures {
  absence: Absence;
  /** Null when it draws no balance, no longer counts, or is over with nothing left to decide. */
  effect: AbsenceEffect | null;
  /** What goes back to that balance if its pending change is approved. */
  returns: Amount | null;
}

export interface AbsenceDetail extends AbsenceFigures {
  actions: AbsenceAction[];
}

export interface AbsencePreview {
  effect: AbsenceEffect | null;
  /** Why applying would be refused. */
  refusal: RefusalData | null;
}

/** The caller's applications, the latest dates first. */
export const listAbsences = defineRead('absence/list', z.strictObject({ cursor: cursorSchema })).returns<
  Page<Absence>
>();

export const getAbsence = defineRead(
  'absence/get',
  z.strictObject({ id: idSchema }),
).returns<AbsenceDetail>();

export const previewAbsence = defineRead(
  'absence/preview',
  applicationSchema.omit({ comment: true, acceptsUnpaid: true }),
).returns<AbsencePreview>();

export const applyForAbsence = defineWrite('absence/apply', applicationSchema).returns<Absence>();

export const requestAbsenceChange = defineWrite(
  'absence/change',
  changeRequestSchema.extend({ absenceId: idSchema }),
).returns<Absence>();

/** Withdraws the change that is named, or else the application itself. */
export const withdrawAbsence = defineWrite(
  'absence/withdraw',
  z.strictObject({ id: idSchema, changeId: idSchema.nullable().default(null) }),
).returns<Absence>();
