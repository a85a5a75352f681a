import { randomUUID } from 'node:crypto';
import { uploadReceipt } from '@hourwell/api/receipts';
import type { TestOrganisation } from '../testing/TestOrganisation';
import { drawReceipt } from './drawReceipt';
import type { ReceiptSketch } from './receiptLines';
import type { Shot } from './receiptSvg';

/** Puts a pending receipt in a person's inbox: today's lunch for 145 kronor, unless told otherwise. */
export async function uploadDrawnReceipt(
  org: TestOrganisation,
  person: string,
  sketch: Partial<ReceiptSketch> = {},
  shot?: Shot,
) {
  const lunch: ReceiptSketch = {
    merchant: 'Bistro Linden',
    date: org.today(),
    items: [['Dagens lunch', 145]],
  };
  const image = (await drawReceipt({ ...lunch, ...sketch }, shot)).toString('base64');
  return org.as(person).call(uploadReceipt, { id: randomUUID(), takenAt: org.now(), image });
}
