import { forgotToPunchOut, nextPunchType, timeOfTap } from '@hourwell/domain/punch';
import { useRef } from 'react';
import { useShowError } from '../../data/useShowError';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useProfile, useSession } from '../../providers/SessionContext';
import { useHaptic } from '../../ui';
import { newPunch, recordPunch } from './recordPunch';
import { usePunchState } from './usePunchState';

/** A second tap this soon is a slip of the thumb, not a punch out. */
const DOUBLE_TAP_MS = 700;

/** The punch button's action. It resolves to the punch once that is on disk, or to null if none was made. */
export function usePunch() {
  const session = useSession();
  const settings = useProfile().organisation.punch;
  const navigation = useAppNavigation();
  const { state } = usePunchState();
  const showError = useShowError();
  const haptic = useHaptic();
  const saving = useRef(false);

  return async function punchNow() {
    const now = session.services.now();
    if (saving.current || (state && Math.abs(now - state.at) < DOUBLE_TAP_MS)) return null;
    if (forgotToPunchOut(state, now)) {
      navigation.navigate('PunchTime', {});
      return null;
    }
    saving.current = true;
    try {
      const punch = newPunch(nextPunchType(state), timeOfTap(state, now));
      await recordPunch(session, punch, settings.position);
      haptic('success');
      return punch;
    } catch (error) {
      showError(error);
      return null;
    } finally {
      saving.current = false;
    }
  };
}
