import type { ClaimStatement } from '@hourwell/api/claims';
import { useTexts } from '../../i18n/useTexts';
import { Card, Divider, KeyValue, Section } from '../../ui';
import { TripCard } from '../trips/TripCard';
import { ClaimFigures } from './ClaimFigures';
import { claimTexts } from './claimTexts';
import { ClaimWarnings } from './ClaimWarnings';
import { ExpenseRows } from './ExpenseRows';
import { useOpenItem } from './useOpenItem';

/** What the approver decides on. */
export function ClaimTaskView({ detail }: { detail: ClaimStatement }) {
  const t = useTexts(claimTexts);
  const open = useOpenItem(detail);
  const { claim, totals, trips } = detail;
  const told = (['destination', 'purpose'] as const).filter((field) => claim[field]);
  return (
    <>
      <Card>
        {told.map((field) => (
          <KeyValue key={field} label={t(`form.${field}`)} value={claim[field]} />
        ))}
        {told.length > 0 && <Divider />}
        <ClaimFigures totals={totals} reader="approver" itemised />
      </Card>
      <ClaimWarnings statement={detail} />
      {claim.expenses.length > 0 && (
        <Section title={t('tabs.expenses')} note={t('expenses.openForReceipt')}>
          <ExpenseRows statement={detail} />
        </Section>
      )}
      {trips.length > 0 && (
        <Section title={t('tabs.trips')}>
          {trips.map((trip) => (
            <TripCard key={trip.id} trip={trip} onPress={() => open({ type: 'trip', id: trip.id })} />
          ))}
        </Section>
      )}
    </>
  );
}
