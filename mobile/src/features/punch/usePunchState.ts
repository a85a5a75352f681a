import { type PunchState, stateWithQueued } from '@hourwell/domain/punch';
import { useEffect } from 'react';
import { useShowError } from '../../data/useShowError';
import { useOutboxItems } from '../../outbox/useOutboxItems';
import { useSession } from '../../providers/SessionContext';
import { useDraft } from '../../store/useDraft';
import { punchOutbox, SYNCED_PUNCH } from './punchOutbox';

/** The server's latest punch with this phone's queued ones on top. */
export function usePunchState() {
  const [synced] = useDraft<PunchState>(SYNCED_PUNCH);
  const items = useOutboxItems(punchOutbox);
  const queued = items.filter((item) => !item.refusal).map((item) => item.payload);
  return {
    state: stateWithQueued(synced, queued),
    pendingSync: queued.length,
    refused: items.filter((item) => item.refusal),
  };
}

/** Takes in a punch made on another phone. An answer from before the last sync changes nothing. */
export function useServerPunch(latest: PunchState | undefined) {
  const { drafts } = useSession();
  const showError = useShowError();
  useEffect(() => {
    const synced = drafts.get<PunchState>(SYNCED_PUNCH);
    if (latest && (!synced || latest.at > synced.at)) drafts.set(SYNCED_PUNCH, latest).catch(showError);
  }, [latest, drafts, showError]);
}
