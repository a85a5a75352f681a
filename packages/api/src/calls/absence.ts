import {
  type Absence,
  type AbsenceChange,
  applicationSchema,
  changeRequestSchema,
} from '@hourwell/domain/absence';
import type { AbsenceEffect } from '@hourwell/domain/balances';
import { cursorSchema, idSchema, type Page } from '@hourwell/domain/input';
import type { RefusalData } from '@hourwell/domain/refusal';
import { z } from 'zod';
import { defineRead, defineWrite } from '../Call';

/** The same for the employee and, as the detail of an `approve_absence` task, for the approver. */
export interface AbsenceFigures {
  absence: Absence;
  /** Null when it draws no balance or no longer counts. */
  effect: AbsenceEffect | null;
  /** The effect if its pending change is approved. */
  effectAfterChange: AbsenceEffect | null;
}

export interface AbsenceDetail extends AbsenceFigures {
  /** `withdraw` takes back whatever waits: the application, or a change to it. */
  actions: ('withdraw' | AbsenceChange['kind'])[];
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
