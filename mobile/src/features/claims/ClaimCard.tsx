import type { ClaimSummary } from '@hourwell/api/claims';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { Card, Row, Text } from '../../ui';
import { ClaimHeadline } from './ClaimHeadline';
import { claimTexts } from './claimTexts';

export function ClaimCard({ claim, onPress }: { claim: ClaimSummary; onPress(): void }) {
  const t = useTexts(claimTexts);
  const format = useFormat();
  const contents = [
    claim.expenseCount > 0 && t('expenseCount', { count: claim.expenseCount }),
    claim.tripCount > 0 && t('tripCount', { count: claim.tripCount }),
    !claim.complete && t('marks.missing-rate'),
  ].filter(Boolean);
  return (
    <Card onPress={onPress}>
      <ClaimHeadline claim={claim} />
      <Row justify="space-between" wrap>
        <Text variant="small" color={claim.complete ? 'muted' : 'warning'}>
          {contents.join(' · ') || t('marks.empty')}
        </Text>
        <Text variant="heading" tabular>
          {format.money(claim.total)}
        </Text>
      </Row>
    </Card>
  );
}
