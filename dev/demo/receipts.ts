import { addDays } from '@hourwell/domain/calendar';
import { uploadDrawnReceipt } from '../receipts/uploadDrawnReceipt';
import type { DemoFeature } from './DemoFeature';

/** Two receipts wait in Anna's inbox. They are read when she first opens it. */
export const receiptsDemo: DemoFeature = {
  story({ org, at, today }) {
    at(addDays(today, -3), '12:40', () =>
      uploadDrawnReceipt(org, 'anna', { merchant: 'Restaurang Kvarnen', items: [['Dagens lunch', 139]] }),
    );
    at(addDays(today, -1), '15:20', () =>
      uploadDrawnReceipt(
        org,
        'anna',
        {
          merchant: 'Bergs Elmaterial',
          vatRate: 25,
          items: [
            ['Buntband 100 st', 89],
            ['Arbetshandskar', 159.5],
          ],
        },
        { tilt: 4 },
      ),
    );
  },
};
