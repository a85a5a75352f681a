import type { BalanceKind, BalanceSummary } from '@hourwell/domain/balances';
import { useState } from 'react';
import { useFormat } from '../../../i18n/useFormat';
import { useTexts } from '../../../i18n/useTexts';
import { Icon, makeStyles, RowGroup, Stack, Tappable, Text } from '../../../ui';
import { useAmountFormat } from '../useAmountFormat';
import type { StatementMonth } from './entries';
import { EntryRow } from './EntryRow';
import { statementTexts } from './statementTexts';

interface MonthCardProps extends StatementMonth {
  balance: BalanceKind;
  summary: BalanceSummary;
  startsOpen: boolean;
}

export function MonthCard({ month, entries, change, closing, balance, summary, startsOpen }: MonthCardProps) {
  const t = useTexts(statementTexts);
  const format = useFormat();
  const amounts = useAmountFormat();
  const styles = useStyles();
  const [open, setOpen] = useState(startsOpen);
  // Vacation is approved by its application, so its month does not wait for the time report.
  const isUnapproved = balance !== 'vacation' && entries.some(({ state }) => state === 'provisional');
  return (
    <RowGroup>
      <Tappable
        feedback="highlight"
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={styles.heading}
      >
        <Stack gap="xxs" grow>
          <Text variant="section">{format.month(month)}</Text>
          <Text variant="small" color="muted">
            {[
              t('closing', { amount: amounts.value(balance, closing) }),
              ...(isUnapproved ? [t('unapproved')] : []),
            ].join(' · ')}
          </Text>
        </Stack>
        <Text variant="section" tabular>
          {amounts.change(balance, change)}
        </Text>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} size={18} color="muted" />
      </Tappable>
      {open &&
        entries.map((entry, index) => <EntryRow key={index} entry={entry} summary={summary} underMonth />)}
    </RowGroup>
  );
}

const useStyles = makeStyles(({ space }) => ({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.ms,
    paddingLeft: space.md,
  },
}));
