import { useSession } from '../../../providers/SessionContext';
import type { Session } from '../../../store/Session';
import { Recorder } from './Recorder';

const recorders = new WeakMap<Session, Recorder>();

/** Each session has one recorder, which ends with it. */
export function recorderOf(session: Session): Recorder {
  const recorder = recorders.get(session) ?? new Recorder(session);
  recorders.set(session, recorder);
  return recorder;
}

export const useRecorder = () => recorderOf(useSession());
