import { createBatch } from '@hourwell/backend/features/payroll/createBatch';
import { markBatchPaid } from '@hourwell/backend/features/payroll/markBatchPaid';
import { addDays, addMonths } from '@hourwell/domain/calendar';
import type { DemoFeature } from './DemoFeature';

/** The first month has been exported and paid. The later ones are left for trying the export. */
export const payrollDemo: DemoFeature = {
  story: ({ org, start, at }) =>
    at(addDays(addMonths(start, 1), 24), '09:00', async () => {
      const ctx = await org.context();
      await markBatchPaid(ctx, (await createBatch(ctx, start)).number);
    }),
};
