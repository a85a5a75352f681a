import type { Database } from '../../server';
import { OperatorError } from '../../server/OperatorError';
import { findBatch } from './payrollRepository';

export async function requireBatch(db: Database, number: number) {
  const batch = await findBatch(db, number);
  if (!batch) throw new OperatorError(`There is no batch ${number}.`);
  if (!batch.complete)
    throw new OperatorError(
      `Batch ${number} was interrupted. Finish it with export --period ${batch.through}.`,
    );
  return batch;
}
