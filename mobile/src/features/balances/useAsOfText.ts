import type { BalanceSummary } from '@hourwell/domain/balances';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { balanceTexts } from './balanceTexts';

export function useAsOfText({ asOf, from, approvedThrough }: BalanceSummary) {
  const t = useTexts(balanceTexts);
  const format = useFormat();
  if (from > asOf) return t('beginsOn', { date: format.date(from) });
  const approved = approvedThrough ? [t('approvedThrough', { date: format.date(approvedThrough) })] : [];
  return [t('asOf', { date: format.date(asOf) }), ...approved].join(' · ');
}
