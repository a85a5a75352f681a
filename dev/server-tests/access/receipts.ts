import {
  deleteReceipt,
  getReceipt,
  getReceiptImage,
  listReceiptInbox,
  readReceipt,
  uploadReceipt,
} from '@hourwell/api/receipts';
import { drawReceipt } from '../../receipts/drawReceipt';
import type { TestOrganisation } from '../../testing/TestOrganisation';
import { accessCase, type AccessCase, PRIVATE } from './AccessCase';

async function uploaded(org: TestOrganisation) {
  const photo = await drawReceipt({ merchant: 'Bistro Linden', date: org.today(), items: [['Lunch', 145]] });
  const input = {
    id: `${PRIVATE}-${crypto.randomUUID()}`,
    takenAt: org.now(),
    image: photo.toString('base64'),
  };
  await org.as('anna').call(uploadReceipt, input);
  return input;
}

const inInbox = async (org: TestOrganisation) => ({ id: (await uploaded(org)).id });

export const receiptsAccess: AccessCase[] = [
  accessCase(uploadReceipt, { others: 'refused', prepare: uploaded }),
  accessCase(readReceipt, { others: 'refused', prepare: inInbox }),
  accessCase(getReceipt, { others: 'refused', prepare: inInbox }),
  accessCase(getReceiptImage, { others: 'refused', prepare: inInbox }),
  accessCase(deleteReceipt, { others: 'refused', prepare: inInbox }),
  accessCase(listReceiptInbox, { others: 'own-data', prepare: (org) => uploaded(org).then(() => ({})) }),
];
