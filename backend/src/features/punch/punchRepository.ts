import type { Instant } from '@hourwell/domain/calendar';
import { type Punch, type PunchState, stateAfter } from '@hourwell/domain/punch';
import { type Database, defineCollection, type Transaction } from '../../server';

interface StoredPunch extends Punch {
  userId: string;
  /** By the server's clock. */
  receivedAt: Instant;
}

type LatestPunch = Pick<Punch, 'id' | 'type' | 'at' | 'stated'>;

const punches = defineCollection<StoredPunch>('punches');
const latestPunches = defineCollection<LatestPunch & { userId: string }>('latestPunches');

const keyOf = (userId: string, id: string) => `${userId}:${id}`;

export const getPunches = (db: Database, userId: string, ids: readonly string[]) =>
  db.getMany(
    punches,
    ids.map((id) => keyOf(userId, id)),
  );

export const getLatestPunch = (db: Database, userId: string): Promise<LatestPunch | null> =>
  db.get(latestPunches, userId);

export async function getPunchState(db: Database, userId: string): Promise<PunchState> {
  const latest = await getLatestPunch(db, userId);
  return latest && stateAfter(latest);
}

/** Stores it as the person's latest. */
export function putPunch(tx: Transaction, punch: StoredPunch) {
  const { userId, id, type, at, stated } = punch;
  tx.put(punches, keyOf(userId, id), punch);
  tx.put(latestPunches, userId, { userId, id, type, at, stated });
}
