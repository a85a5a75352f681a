import { getReceipt, uploadReceipt } from '@hourwell/api/receipts';
import { commonRefusal } from '@hourwell/domain/refusal';
import { queryKeyOf } from '../../data/queryKeyOf';
import type { OutboxKind } from '../../outbox/OutboxKind';
import { photoRefusal } from '../../services/receipts';
import type { Session } from '../../store/Session';
import { type KeptPhoto, listKeptPhotos, photoPath, removePhoto } from './keptPhotos';

async function readPhoto(session: Session, photo: KeptPhoto) {
  try {
    return await session.services.files.read(photoPath(session, photo));
  } catch (error) {
    if ((await listKeptPhotos(session)).some(({ id }) => id === photo.id)) throw error;
    return null;
  }
}

/** A photo can be queued again in the moment between its upload and the removal of its file. */
const alreadySent = ({ client }: Session, id: string) =>
  client.call(getReceipt, { id }).catch((error: unknown) => {
    throw commonRefusal.is(error, 'not-found') ? photoRefusal('photo-lost') : error;
  });

export const receiptOutbox: OutboxKind<KeptPhoto> = {
  name: 'receipt',
  ordered: false,
  async send(photo, session, onProgress) {
    const { id, takenAt } = photo;
    const image = await readPhoto(session, photo);
    const receipt =
      image === null
        ? await alreadySent(session, id)
        : await session.client.call(uploadReceipt, { id, takenAt, image }, { onProgress });
    session.queryClient.setQueryData(queryKeyOf(getReceipt, { id }), receipt);
  },
  release: (photo, session) => removePhoto(session, photo),
};

export const sendPhoto = ({ outbox }: Session, photo: KeptPhoto) =>
  outbox.add(receiptOutbox, photo.id, photo);

/** A photo is kept before the person has approved it. If the app was closed right then, it is sent now. */
export async function sendLeftPhotos(session: Session) {
  const queued = new Set(session.outbox.itemsOf(receiptOutbox).map(({ id }) => id));
  for (const photo of await listKeptPhotos(session))
    if (!queued.has(photo.id)) await sendPhoto(session, photo);
}
