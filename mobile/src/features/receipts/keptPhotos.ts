import { type Instant, instant } from '@hourwell/domain/calendar';
import { receiptLimits } from '@hourwell/domain/receipts';
import { v4 as uuid } from 'uuid';
import { type Photo, sizeWithin } from '../../services/receipts';
import { unlessDiskFails } from '../../store/deviceRefusal';
import type { Session } from '../../store/Session';

/** A photo in the app's own files, until the server has it. Its id becomes the receipt's. */
export interface KeptPhoto {
  id: string;
  takenAt: Instant;
}

const JPEG_QUALITY = 85;

/** The folder is named for the format of its file names. */
const folderOf = ({ accountId }: Session) => `receipts-1/${encodeURIComponent(accountId)}`;

export const photoPath = (session: Session, { id, takenAt }: KeptPhoto) =>
  `${folderOf(session)}/${takenAt}.${id}.jpg`;

export const removePhoto = (session: Session, kept: KeptPhoto) =>
  session.services.files.remove(photoPath(session, kept));

export async function keepPhoto(
  session: Session,
  photo: Pick<Photo, 'width' | 'height' | 'toJpeg'>,
): Promise<KeptPhoto> {
  const kept = { id: uuid(), takenAt: session.services.now() };
  const jpeg = await photo.toJpeg(sizeWithin(photo, receiptLimits.longestEdge), JPEG_QUALITY);
  try {
    await unlessDiskFails(session.services.files.write(photoPath(session, kept), jpeg));
  } catch (error) {
    // A full disk can leave half a file.
    await removePhoto(session, kept).catch(() => undefined);
    throw error;
  }
  return kept;
}

export async function listKeptPhotos(session: Session): Promise<KeptPhoto[]> {
  return (await session.services.files.list(folderOf(session))).sort().flatMap((name) => {
    const [, takenAt, id] = /^(\d+)\.([\w-]+)\.jpg$/.exec(name) ?? [];
    return id ? [{ id, takenAt: instant(Number(takenAt)) }] : [];
  });
}
