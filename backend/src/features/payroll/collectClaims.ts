import type { ExpenseClaim } from '@hourwell/domain/claims';
import type { Trip } from '@hourwell/domain/trips';
import type { Transaction } from '../../server';
import type { ClaimLine, CostLine } from './PayrollLines';
import { isClaimExported, putClaimExported } from './payrollRepository';

const claimLinesOf = ({ id, title, submission }: ExpenseClaim): ClaimLine[] =>
  (submission?.payroll ?? []).map((pay) => ({ claimId: id, title, ...pay }));

const expenseLinesOf = ({ id: claimId, expenses, submission }: ExpenseClaim): CostLine[] =>
  expenses.map(({ id, date, category, merchant, paidBy, amount: original, vat, dimensions }) => {
    const amount = submission?.totals.homeAmounts[id]?.amount;
    if (!amount) throw new Error(`The approved expense ${id} has no amount in the home currency`);
    return {
      claimId,
      date,
      category,
      text: merchant,
      paidBy,
      amount,
      original,
      vat,
      kilometres: null,
      dimensions,
    };
  });

function tripLineOf({
  id,
  claimId,
  date,
  from,
  to,
  distanceKm,
  dimensions,
  lockedAllowance,
}: Trip): CostLine {
  if (!claimId || !lockedAllowance) throw new Error(`The approved trip ${id} has no allowance`);
  const { amount } = lockedAllowance;
  const text = `${from} – ${to}`;
  return {
    claimId,
    date,
    category: 'mileage',
    text,
    paidBy: 'employee',
    amount,
    original: amount,
    vat: null,
    kilometres: distanceKm,
    dimensions,
  };
}

/** The lines of those of the approved claims that no batch holds yet. */
export async function collectClaims(tx: Transaction, batch: number, approved: ExpenseClaim[], trips: Trip[]) {
  const exported = await Promise.all(approved.map(({ id }) => isClaimExported(tx, id)));
  const fresh = approved.filter((_, index) => !exported[index]);
  for (const { id } of fresh) putClaimExported(tx, id, batch);
  return {
    claims: fresh.flatMap(claimLinesOf),
    costs: fresh.flatMap((claim) => [
      ...expenseLinesOf(claim),
      ...trips.filter(({ claimId }) => claimId === claim.id).map(tripLineOf),
    ]),
  };
}
