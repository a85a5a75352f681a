import type { ClaimTotals } from '@hourwell/domain/claims';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { Divider, KeyValue } from '../../ui';
import { claimTexts } from './claimTexts';

const PARTS = ['ownExpenses', 'mileage', 'cardExpenses'] as const;

interface ClaimFiguresProps {
  totals: ClaimTotals;
  reader?: 'owner' | 'approver';
  /** Also shows the parts that the total is made of. */
  itemised?: boolean;
}

export function ClaimFigures({ totals, reader = 'owner', itemised }: ClaimFiguresProps) {
  const t = useTexts(claimTexts);
  const format = useFormat();
  const parts = itemised ? PARTS.filter((part) => totals[part].minor !== 0) : [];
  return (
    <>
      {parts.map((part) => (
        <KeyValue key={part} label={t(`figures.${part}`)} value={format.money(totals[part])} />
      ))}
      {parts.length > 0 && <Divider />}
      <KeyValue
        label={t('figures.total')}
        value={format.money(totals.total)}
        hint={totals.complete ? null : t('figures.incomplete')}
      />
      <KeyValue
        total
        color="accent"
        label={t(`figures.toBePaid.${reader}`)}
        value={format.money(totals.toBePaid)}
      />
    </>
  );
}
