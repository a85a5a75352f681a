import { getAbsence } from '@hourwell/api/absence';
import { type Absence, holdsDates, ownerActions } from '@hourwell/domain/absence';
import type { AbsenceEffect } from '@hourwell/domain/balances';
import { queryKeyOf } from '../../data/queryKeyOf';
import { useProfile, useSession } from '../../providers/SessionContext';

/** Puts what a write answered on the application's screen, ahead of the refresh that follows. */
export function useShowSaved() {
  const { queryClient } = useSession();
  const settings = useProfile().organisation.absence;
  return (absence: Absence, effect?: AbsenceEffect | null) =>
    queryClient.setQueryData(queryKeyOf(getAbsence, { id: absence.id }), (shown) => ({
      absence,
      effect: holdsDates(absence) ? (effect ?? shown?.effect ?? null) : null,
      returns: null,
      actions: ownerActions(absence, settings),
    }));
}
