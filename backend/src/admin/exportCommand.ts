import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { CalendarDate } from '@hourwell/domain/calendar';
import { transactionOver } from '../database/openDatabase';
import { PendingWrites } from '../database/PendingWrites';
import { batchFiles } from '../features/payroll/batchFiles';
import { createBatch } from '../features/payroll/createBatch';
import { listParts } from '../features/payroll/payrollRepository';
import { requireBatch } from '../features/payroll/requireBatch';
import type { Context } from '../server';
import { OperatorError } from '../server/OperatorError';
import { fromWhereTyped } from './fromWhereTyped';

export interface ExportOptions {
  period?: CalendarDate;
  batch?: number;
  out: string;
  semicolon?: boolean;
  dryRun?: boolean;
}

function chooseBatch(ctx: Context, { period, batch }: ExportOptions) {
  if (period) return createBatch(ctx, period);
  if (batch) return requireBatch(ctx.db, batch);
  throw new OperatorError('Give --period for a new batch, or --batch to write an earlier one again.');
}

export async function exportCommand(live: Context, options: ExportOptions) {
  const { organisation, services } = live;
  const ctx = options.dryRun
    ? { ...live, db: transactionOver(new PendingWrites(services.documents), organisation.id) }
    : live;
  const batch = await chooseBatch(ctx, options);
  const parts = await listParts(ctx.db, batch.number);
  const files = batchFiles(batch, parts, options.semicolon ? ';' : ',');

  console.log(`Batch ${batch.number}, through ${batch.through}`);
  for (const { name, rows } of files)
    console.log(`  ${name.padEnd(16)}${String(rows).padStart(7)} ${rows === 1 ? 'row' : 'rows'}`);
  if (options.dryRun) {
    for (const { employeeNumber, name, unreported } of parts)
      for (const { from, to, status } of unreported)
        console.log(`${employeeNumber} ${name}: ${from} to ${to} is ${status}`);
    return console.log('Dry run: no batch was made.');
  }

  const folder = join(fromWhereTyped(options.out), `${organisation.id}-batch-${batch.number}`);
  try {
    await mkdir(folder, { recursive: true, mode: 0o700 });
    for (const { name, text } of files) await writeFile(join(folder, name), text);
  } catch (error) {
    throw new OperatorError(
      `${(error as Error).message}. The batch is kept: write it with --batch ${batch.number}.`,
    );
  }
  console.log(`Written to ${folder}`);
}
