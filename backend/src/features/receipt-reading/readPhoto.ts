import { type Circumstances, extractFields } from '@hourwell/domain/receipt-reading';
import { FAILED_READING, receiptLimits, type ReceiptReading } from '@hourwell/domain/receipts';
import sharp from 'sharp';
import { toGrey } from './GreyImage';
import { loadTextReader, type TextReader } from './loadTextReader';
import { photoHintOf } from './photoHintOf';

let textReader: Promise<TextReader> | undefined;

/** Reads the fields of a photographed receipt. The first call loads the engine. */
export async function readPhoto(image: Uint8Array, circumstances: Circumstances): Promise<ReceiptReading> {
  const { longestEdge } = receiptLimits;
  const [readText, photo] = await Promise.all([
    (textReader ??= loadTextReader()),
    toGrey(
      sharp(image, { autoOrient: true, failOn: 'truncated' })
        .flatten({ background: 'white' })
        .resize(longestEdge, longestEdge, { fit: 'inside', withoutEnlargement: true }),
    ),
  ]);
  const { fields, unsure } = extractFields(await readText(photo), circumstances);
  const isWhole = fields.total && fields.date && !unsure.includes('total');
  const hint = isWhole ? null : photoHintOf(photo);
  const foundAny = Object.values(fields).some((value) => value !== null);
  return foundAny ? { ocrStatus: 'done', fields, unsure, hint } : { ...FAILED_READING, hint };
}
