import { receiptLimits, receiptRefusal } from '@hourwell/domain/receipts';

const JPEG_START = Buffer.from([0xff, 0xd8, 0xff]);
const THUMBNAIL_EDGE = 128;

export interface CleanPhoto {
  jpeg: Buffer;
  width: number;
  height: number;
  thumbnailUri: string;
}

const cutShort = () => Promise.reject(receiptRefusal('cut-short'));

/** Checks a photo, cheapest check first, and saves its pixels anew: upright, and with no metadata. */
export async function cleanPhoto(bytes: Buffer): Promise<CleanPhoto> {
  const { bytes: mostBytes, longestEdge, shortestEdge } = receiptLimits;
  if (bytes.length > mostBytes) throw receiptRefusal('too-many-bytes', { megabytes: mostBytes / 1e6 });
  if (!bytes.subarray(0, JPEG_START.length).equals(JPEG_START)) throw receiptRefusal('not-an-image');

  // Loaded here, so that calls without a photo do not wait for it at a cold start.
  const { default: sharp } = await import('sharp');
  const header = await sharp(bytes, { limitInputPixels: false }).metadata().catch(cutShort);
  const { width, height } = header.autoOrient;
  if (Math.max(width, height) > longestEdge) throw receiptRefusal('too-many-pixels', { pixels: longestEdge });
  if (Math.min(width, height) < shortestEdge)
    throw receiptRefusal('too-few-pixels', { pixels: shortestEdge });

  // Many cameras write harmless oddities, which only a stricter level would refuse.
  const upright = () => sharp(bytes, { autoOrient: true, failOn: 'truncated' });
  const [jpeg, thumbnail] = await Promise.all([
    upright().jpeg({ quality: 90 }).toBuffer(),
    upright().resize(THUMBNAIL_EDGE, THUMBNAIL_EDGE, { position: 'top' }).jpeg({ quality: 60 }).toBuffer(),
  ]).catch(cutShort);
  return { jpeg, width, height, thumbnailUri: `data:image/jpeg;base64,${thumbnail.toString('base64')}` };
}
