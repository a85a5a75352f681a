import type { Database } from '../../server';
import { getProgress } from '../time-report/reportRepository';
import { getExportedThrough } from './payrollRepository';

export async function hasUnexportedTime(db: Database, userId: string) {
  const [{ approvedThrough }, exportedThrough] = await Promise.all([
    getProgress(db, userId),
    getExportedThrough(db, userId),
  ]);
  return approvedThrough !== exportedThrough;
}
