import type { DimensionValue } from '@hourwell/domain/organisation';
import { type Database, defineCollection, defineQuery, type Transaction } from '../../server';

export interface StoredDimensionValue extends DimensionValue {
  active: boolean;
  /** What a search can find it by. */
  prefixes: string[];
}

const values = defineCollection<StoredDimensionValue>('dimensionValues');
const byPrefix = defineQuery(values, { where: ['kind', 'active'], contains: 'prefixes', orderBy: 'code' });

const idOf = (kind: string, code: string) => `${kind}:${code.toLowerCase()}`;

export const getDimensionValue = (db: Database, kind: string, code: string) =>
  db.get(values, idOf(kind, code));

export const putDimensionValue = (tx: Transaction, value: StoredDimensionValue) =>
  tx.put(values, idOf(value.kind, value.code), value);

export const pageActiveValues = (db: Database, kind: string, prefix: string, cursor: string | null) =>
  db.page(byPrefix({ kind, active: true, prefixes: prefix }), cursor);
