import type { LocationAccess, LocationAnswer } from '../../../services/trips';

/** The one thing to tell the driver about location, the worst obstacle first. */
export type AccessState =
  'off' | 'blocked' | 'denied' | 'unasked' | 'approximate' | 'while-in-use' | 'always';

export const isGranted = ({ permission }: LocationAccess) =>
  permission === 'always' || permission === 'while-in-use';

/** A phone does not say whether it has asked before, so the last answer tells a refusal from a first time. */
export function accessStateOf(access: LocationAccess, lastAnswer: LocationAnswer | null): AccessState {
  if (!access.turnedOn) return 'off';
  if (access.permission === 'not-granted')
    return lastAnswer === 'denied' || lastAnswer === 'blocked' ? lastAnswer : 'unasked';
  return isGranted(access) && !access.precise ? 'approximate' : access.permission;
}

export const canRecord = (state: AccessState | null) => state === 'always' || state === 'while-in-use';
