import type { ClaimLabel } from '@hourwell/api/claims';
import type { ClaimStatus } from '@hourwell/domain/claims';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { Row, Stack, StatusPill, Text, type Tone } from '../../ui';
import { claimTexts } from './claimTexts';

const TONES: Record<ClaimStatus, Tone> = {
  draft: 'neutral',
  submitted: 'warning',
  approved: 'success',
  rejected: 'danger',
  paid: 'success',
};

export function ClaimHeadline({ claim }: { claim: ClaimLabel }) {
  const t = useTexts(claimTexts);
  const format = useFormat();
  return (
    <Stack gap="xxs">
      <Row align="flex-start">
        <Text variant="heading" grow>
          {claim.title}
        </Text>
        <StatusPill label={t(`status.${claim.status}`)} tone={TONES[claim.status]} />
      </Row>
      <Text variant="small" color="muted">
        {[format.range(claim), claim.destination].filter(Boolean).join(' · ')}
      </Text>
    </Stack>
  );
}
