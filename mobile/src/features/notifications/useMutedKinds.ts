import type { NoticeKind } from '@hourwell/domain/notifications';
import { useDraft } from '../../store/useDraft';

const NONE: NoticeKind[] = [];

/** The kinds of message that this person has turned off on this phone. */
export function useMutedKinds() {
  const [muted, setMuted] = useDraft<NoticeKind[]>('notifications/muted');
  return [muted ?? NONE, setMuted] as const;
}
