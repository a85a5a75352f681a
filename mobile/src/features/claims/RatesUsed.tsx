import type { ClaimStatement } from '@hourwell/api/claims';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { Card, KeyValue, Section } from '../../ui';
import { claimTexts } from './claimTexts';

export function RatesUsed({ statement: { claim, totals } }: { statement: ClaimStatement }) {
  const t = useTexts(claimTexts);
  const format = useFormat();
  const rates = new Map<string, string>();
  for (const { id, amount } of claim.expenses) {
    const rate = totals.homeAmounts[id]?.rate;
    if (rate) rates.set(`1 ${amount.currency} · ${format.date(rate.date)}`, rate.value);
  }
  if (rates.size === 0) return null;
  return (
    <Section title={t('review.rates')}>
      <Card>
        {[...rates].map(([label, rate]) => (
          <KeyValue
            key={label}
            label={label}
            value={`${format.number(Number(rate), 10)} ${totals.total.currency}`}
          />
        ))}
      </Card>
    </Section>
  );
}
