import { type Adjustment, leaveYearOf, numberOf, unitOf } from '@hourwell/domain/balances';
import { plainWord } from '@hourwell/domain/input';
import type { Person } from '@hourwell/domain/people';
import { isDeepStrictEqual } from 'node:util';
import { column, defineImport, type ImportContext, refuseRepeats, type Row } from '../../server';
import {
  BALANCE_NAMES,
  balanceNamed,
  checkLot,
  lotColumns,
  readAmount,
  vacationPolicyOn,
} from './balanceColumns';
import { getPayrollFigures, type PayrollFigures, putPayrollFigures } from './balanceRepository';
import { spentOpenings } from './earlierEmployment';
import { forEachPerson } from './forEachPerson';

const columns = {
  person: column.person(),
  balance: column
    .custom(`absence, ${BALANCE_NAMES}`, (text) =>
      ['absence', 'frånvaro'].includes(plainWord(text)) ? ('absence' as const) : balanceNamed(text),
    )
    .alias('Saldo'),
  amount: column.text(24).alias('Left', 'Value', 'Värde', 'Antal', 'Kvar'),
  ...lotColumns,
  granted: column.text(24).optional().alias('Tilldelade'),
  absenceType: column.text(60).optional().alias('Frånvarotyp'),
};

type OpeningRow = Row<typeof columns>;

function yearOf({ organisation }: ImportContext, { person, balance, leaveYear }: OpeningRow) {
  if (balance === 'absence' || unitOf(balance) === 'minutes') return null;
  return (
    leaveYear ?? leaveYearOf(person.balancesFrom, vacationPolicyOn(organisation, person, person.balancesFrom))
  );
}

const absenceTypeOf = ({ organisation }: ImportContext, { absenceType }: OpeningRow) =>
  organisation.absence.types.find(({ id, name }) =>
    [id, name.en, name.sv].map(plainWord).includes(plainWord(absenceType ?? '')),
  );

function withAbsence(ctx: ImportContext, figures: PayrollFigures, row: OpeningRow): PayrollFigures {
  const [type, days] = [absenceTypeOf(ctx, row), readAmount(row, 'amount', row.amount, 'vacation') ?? 0];
  if (!type) row.error('absenceType', 'Name one of the absence types of the settings');
  else if (typeof days !== 'number' || days < 0 || days > 366)
    row.error('amount', 'Absence is given in whole calendar days, from 0 to 366');
  else return { ...figures, absentBefore: { ...figures.absentBefore, [type.id]: days } };
  return figures;
}

function withRow(
  ctx: ImportContext,
  figures: PayrollFigures,
  row: OpeningRow,
  spent: readonly Adjustment[],
): PayrollFigures {
  const { person, balance, lastDay } = row;
  if (balance === 'absence') return withAbsence(ctx, figures, row);
  const amount = readAmount(row, 'amount', row.amount, balance) ?? 0;
  if (spent.some((earlier) => earlier.balance === balance && earlier.amount === amount)) {
    row.warn('amount', 'Left out, since it opened an earlier employment; use a correction to give it again');
    return figures;
  }
  checkLot(ctx.organisation, row, balance, person.balancesFrom);
  const granted =
    balance === 'vacation' && row.granted ? readAmount(row, 'granted', row.granted, balance) : null;
  if (granted !== null && numberOf(granted) < numberOf(amount))
    row.error('granted', 'More days are left than were granted; give each leave year its own row');

  const year = yearOf(ctx, row);
  const id = `opening_${balance}_${year ?? ''}`;
  const opening: Adjustment = {
    id,
    balance,
    kind: 'opening',
    date: person.balancesFrom,
    amount,
    year,
    granted,
    expires: lastDay,
    reason: '',
    author: '',
  };
  const isNew = figures.openings.every((earlier) => earlier.id !== id);
  return {
    ...figures,
    openings: isNew
      ? [...figures.openings, opening]
      : figures.openings.map((earlier) => (earlier.id === id ? opening : earlier)),
  };
}

/** Whether days taken earlier in the leave year would go uncounted. */
function getsWholeGrant({ organisation }: ImportContext, person: Person, { openings }: PayrollFigures) {
  const { hired, balancesFrom } = person;
  const { enabled, yearStart } = vacationPolicyOn(organisation, person, balancesFrom);
  return (
    enabled &&
    hired < balancesFrom &&
    !balancesFrom.endsWith(yearStart) &&
    openings.every(({ balance }) => balance !== 'vacation')
  );
}

/** The balances on the morning of go-live. A row replaces an earlier one for the same balance and leave year. */
export const openingBalancesImport = defineImport({
  kind: 'opening-balances',
  columns,
  async apply(ctx, rows) {
    const keyOf = (row: OpeningRow) =>
      [
        row.person.id,
        row.balance,
        row.balance === 'absence' ? absenceTypeOf(ctx, row)?.id : yearOf(ctx, row),
      ].join();
    await forEachPerson(refuseRepeats(rows, 'balance', keyOf), async (person, ownRows) => {
      const before = await getPayrollFigures(ctx.db, person.id);
      const spent = await spentOpenings(ctx, person, before.openings);
      const after = ownRows.reduce((figures, row) => withRow(ctx, figures, row, spent), before);
      if (getsWholeGrant(ctx, person, after))
        ownRows[0]?.warn(
          'balance',
          `${person.name} has no vacation row, and so gets this leave year’s whole grant`,
        );
      if (!isDeepStrictEqual(before, after))
        putPayrollFigures(ctx.db, person.id, {
          ...after,
          importedDates: [...after.importedDates, person.balancesFrom],
        });
    });
  },
});
