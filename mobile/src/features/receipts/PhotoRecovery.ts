import { useEffect } from 'react';
import { useSession } from '../../providers/SessionContext';
import { sendLeftPhotos } from './receiptOutbox';

export function PhotoRecovery() {
  const session = useSession();
  // After a failure the photos are still on disk, for the next launch.
  useEffect(() => void sendLeftPhotos(session).catch(() => undefined), [session]);
  return null;
}
