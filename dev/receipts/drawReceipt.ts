import sharp from 'sharp';
import { receiptSvg } from './receiptSvg';

/** The JPEG that a phone would upload of this receipt. For Node; a browser draws `receiptSvg` itself. */
export const drawReceipt = (...sketch: Parameters<typeof receiptSvg>) =>
  sharp(Buffer.from(receiptSvg(...sketch).svg))
    .jpeg()
    .toBuffer();
