import { BALANCE_KINDS, type BalanceKind, type BalanceSummary } from '@hourwell/domain/balances';
import { useTexts } from '../../i18n/useTexts';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { FigureTile, Grid, Section } from '../../ui';
import { balanceIcons } from './balanceIcons';
import { balanceTexts } from './balanceTexts';
import { BalanceWarnings } from './BalanceWarnings';
import { useAmountFormat } from './useAmountFormat';
import { useAsOfText } from './useAsOfText';

function BalanceChip({ balance, summary }: { balance: BalanceKind; summary: BalanceSummary }) {
  const t = useTexts(balanceTexts);
  const amounts = useAmountFormat();
  const navigation = useAppNavigation();
  const figures = summary[balance];
  if (!figures) return null;

  const tile = (value: string, hint: string) => (
    <FigureTile
      label={t(`names.${balance}`)}
      value={value}
      hint={hint}
      icon={balanceIcons[balance]}
      onPress={() => navigation.navigate('BalanceDetail', { balance })}
    />
  );
  if ('thisYear' in figures) {
    const { leftToBook, parts } = figures.thisYear;
    const awaiting =
      parts.pending === 0 ? [] : [t('unapproved', { amount: amounts.dayCount(parts.pending) })];
    return tile(amounts.days(leftToBook), [t('vacation.leftToBook'), ...awaiting].join('\n'));
  }
  const settledHint = t(balance === 'overtime' ? 'overtime.thisYear' : 'allApproved');
  return tile(
    amounts.value(balance, figures.value),
    figures.unapproved === 0
      ? settledHint
      : t('unapproved', { amount: amounts.change(balance, figures.unapproved) }),
  );
}

/** Home's section of balances. Of the warnings it shows the first that can cost time or days. */
export function BalanceChips({ summary }: { summary: BalanceSummary }) {
  const t = useTexts(balanceTexts);
  const navigation = useAppNavigation();
  const costly = summary.warnings.filter(({ kind }) => kind !== 'unreported' && kind !== 'open-punch');
  return (
    <Section
      title={t('title')}
      action={{ label: t('seeAll'), onPress: () => navigation.navigate('Balances') }}
      note={useAsOfText(summary)}
    >
      <Grid>
        {BALANCE_KINDS.filter((balance) => summary[balance]).map((balance) => (
          <BalanceChip key={balance} balance={balance} summary={summary} />
        ))}
      </Grid>
      <BalanceWarnings warnings={costly.slice(0, 1)} />
    </Section>
  );
}
