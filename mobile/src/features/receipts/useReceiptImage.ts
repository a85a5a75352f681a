import { getReceiptImage } from '@hourwell/api/receipts';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { useSession } from '../../providers/SessionContext';
import type { Session } from '../../store/Session';
import { listKeptPhotos, photoPath } from './keptPhotos';

/** Well within the life of a signed address. */
const KEPT_MS = 60_000;

/** A photo that is still on the phone is held as data, so that it goes on showing after its file is sent and gone. */
export const receiptImageQuery = (session: Session, id: string) =>
  queryOptions({
    queryKey: ['receipt-image', id],
    async queryFn() {
      const kept = (await listKeptPhotos(session)).find((photo) => photo.id === id);
      const jpeg = kept && (await session.services.files.read(photoPath(session, kept)).catch(() => null));
      return jpeg
        ? `data:image/jpeg;base64,${jpeg}`
        : (await session.client.call(getReceiptImage, { id })).url;
    },
    staleTime: ({ state }) => (state.data?.startsWith('data:') ? 'static' : KEPT_MS),
    gcTime: KEPT_MS,
    meta: { offline: false, changedByWrites: false },
  });

export const useReceiptImage = (id: string) => useQuery(receiptImageQuery(useSession(), id));
