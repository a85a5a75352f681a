import type { ClaimStatement } from '@hourwell/api/claims';
import { expenseIn, isClaimOpen } from '@hourwell/domain/claims';
import { useAppNavigation } from '../../navigation/useAppNavigation';

/** Opens one of a claim's items: to change while the claim is open, and to read after that. */
export function useOpenItem({ claim, totals }: ClaimStatement) {
  const navigation = useAppNavigation();
  return ({ type, id }: { type: 'expense' | 'trip' | 'card'; id: string }) => {
    if (type === 'trip') return navigation.navigate('TripDetail', { tripId: id });
    if (type === 'card') return navigation.navigate('CardTransaction', { id, claimId: claim.id });
    const expense = expenseIn(claim, id);
    if (!expense) return;
    if (isClaimOpen(claim)) navigation.navigate('Expense', { expense });
    else navigation.navigate('ExpenseDetail', { expense, home: totals.homeAmounts[id] ?? null });
  };
}
