import { getBalances, getBalancesOn } from '@hourwell/api/balances';
import {
  BALANCE_KINDS,
  type BalanceKind,
  type BalancesOnDate,
  type BalanceSummary,
  lastForecastDate,
} from '@hourwell/domain/balances';
import { addDays, dateOf, laterDate, monthAround, yearOf } from '@hourwell/domain/calendar';
import { useState } from 'react';
import { Loaded } from '../../components/Loaded';
import { ReadScreen } from '../../components/ReadScreen';
import { useRead } from '../../data/useRead';
import { useTexts } from '../../i18n/useTexts';
import { useToday } from '../../providers/SessionContext';
import { Chip, DateField, FigureTile, Grid, Row, Screen, Section, SkeletonList, Stack } from '../../ui';
import { balanceIcons } from './balanceIcons';
import { balanceTexts } from './balanceTexts';
import { useAmountFormat } from './useAmountFormat';

function Figures({
  onDate: { date, basis, totals, undecided },
  summary,
}: {
  onDate: BalancesOnDate;
  summary: BalanceSummary;
}) {
  const t = useTexts(balanceTexts);
  const amounts = useAmountFormat();
  function hintFor(balance: BalanceKind) {
    if (undecided[balance] !== 0)
      return t('unapproved', { amount: amounts.change(balance, undecided[balance]) });
    return balance === 'vacation' ? t('vacation.held') : null;
  }
  return (
    <Section title={t('onDate.heading', { date })} note={t(`onDate.${basis}`)}>
      <Grid>
        {BALANCE_KINDS.filter((balance) => summary[balance] || totals[balance] !== 0).map((balance) => (
          <FigureTile
            key={balance}
            icon={balanceIcons[balance]}
            label={t(`names.${balance}`)}
            value={amounts.value(balance, totals[balance])}
            hint={hintFor(balance)}
          />
        ))}
      </Grid>
    </Section>
  );
}

function OnDate({ summary }: { summary: BalanceSummary }) {
  const t = useTexts(balanceTexts);
  const today = useToday();
  const month = monthAround(today);
  const [date, setDate] = useState(laterDate(month.to, summary.from));
  const nextLeaveYear = summary.vacation?.nextYear;
  const shortcuts = [
    { label: t('onDate.lastMonthEnd'), date: addDays(month.from, -1) },
    { label: t('onDate.monthEnd'), date: month.to },
    { label: t('onDate.yearEnd'), date: dateOf(yearOf(today), 12, 31) },
    ...(nextLeaveYear ? [{ label: t('onDate.nextLeaveYear'), date: nextLeaveYear.from }] : []),
  ].filter((shortcut) => shortcut.date >= summary.from);

  const picker = (
    <Stack gap="sm">
      <DateField
        label={t('onDate.date')}
        value={date}
        onChange={setDate}
        min={summary.from}
        max={lastForecastDate(today)}
      />
      <Row wrap gap="xs">
        {shortcuts.map((shortcut) => (
          <Chip
            key={shortcut.label}
            label={shortcut.label}
            selected={shortcut.date === date}
            onPress={() => setDate(shortcut.date)}
          />
        ))}
      </Row>
    </Stack>
  );
  return (
    <ReadScreen
      width="narrow"
      query={useRead(getBalancesOn, { date })}
      header={picker}
      skeleton={<SkeletonList count={2} />}
    >
      {(onDate) => <Figures onDate={onDate} summary={summary} />}
    </ReadScreen>
  );
}

export function BalancesOnDateScreen() {
  const query = useRead(getBalances, {});
  if (query.data) return <OnDate summary={query.data} />;
  return (
    <Screen width="narrow">
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}
