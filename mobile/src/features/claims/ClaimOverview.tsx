import type { ClaimView } from '@hourwell/api/claims';
import type { ExpenseClaim } from '@hourwell/domain/claims';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { Banner, Card, Divider, Stack, Text } from '../../ui';
import { ClaimFigures } from './ClaimFigures';
import { ClaimHeadline } from './ClaimHeadline';
import { claimTexts } from './claimTexts';

function Progress({ claim: { status, decision, submission } }: { claim: ExpenseClaim }) {
  const t = useTexts(claimTexts);
  const format = useFormat();
  if (decision?.outcome === 'rejected')
    return (
      <Banner
        tone="danger"
        title={t('progress.rejected', { name: decision.by.name })}
        message={decision.comment ?? ''}
      />
    );
  if (decision) {
    const payment = t(status === 'paid' ? 'progress.paid' : 'progress.awaitsPayroll');
    return (
      <Banner
        tone="success"
        title={t('progress.approved', { name: decision.by.name })}
        message={[decision.comment, payment].filter(Boolean).join('\n')}
      />
    );
  }
  return (
    submission && (
      <Banner
        icon="lock"
        tone="neutral"
        message={t('progress.submitted', { when: format.dayAndTime(submission.at) })}
      />
    )
  );
}

export function ClaimOverview({ view: { claim, totals, allowed } }: { view: ClaimView }) {
  return (
    <Stack>
      <Card>
        <ClaimHeadline claim={claim} />
        {!!claim.purpose && <Text>{claim.purpose}</Text>}
        <Divider />
        <ClaimFigures totals={totals} itemised={!allowed.edit} />
      </Card>
      <Progress claim={claim} />
    </Stack>
  );
}
