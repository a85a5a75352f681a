import type { Instant } from '@hourwell/domain/calendar';
import type { OpenShift, ShiftRequest } from '@hourwell/domain/shifts';
import { type Database, defineCollection, defineQuery, type Transaction } from '../../server';

const openShifts = defineCollection<OpenShift>('openShifts');
const byStart = defineQuery(openShifts, { orderBy: 'startsAt' });
const byHolder = defineQuery(openShifts, { where: ['userId'], orderBy: 'startsAt' });

const requests = defineCollection<ShiftRequest>('shiftRequests');
const byShift = defineQuery(requests, { where: ['shiftId', 'status'] });

export const findOpenShift = (db: Database, id: string) => db.get(openShifts, id);

/** Granted ones too. */
export const listOpenShiftsBetween = (db: Database, from: Instant, before: Instant) =>
  db.list(byStart({}, { from, before }));

export const pageUngrantedShifts = (db: Database, after: Instant, cursor: string | null) =>
  db.page(byHolder({ userId: null }, { after }), cursor);

export const putOpenShift = (tx: Transaction, shift: OpenShift) => tx.put(openShifts, shift.id, shift);
export const deleteOpenShift = (tx: Transaction, id: string) => tx.delete(openShifts, id);

export const findRequest = (db: Database, id: string) => db.get(requests, id);
export const listPendingRequests = (db: Database, shiftIds: string[]) =>
  db.list(byShift({ shiftId: shiftIds, status: 'pending' }));
export const putRequest = (tx: Transaction, request: ShiftRequest) => tx.put(requests, request.id, request);
