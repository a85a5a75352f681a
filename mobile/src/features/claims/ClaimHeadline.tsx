import type { ClaimLabel } from '@hourwell/api/claims';
import { statusTones } from '../../components/statusTones';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { Row, Stack, StatusPill, Text } from '../../ui';
import { claimTexts } from './claimTexts';

export function ClaimHeadline({ claim }: { claim: ClaimLabel }) {
  const t = useTexts(claimTexts);
  const format = useFormat();
  return (
    <Stack gap="xxs">
      <Row align="flex-start">
        <Text variant="heading" grow>
          {claim.title}
        </Text>
        <StatusPill label={t(`status.${claim.status}`)} tone={statusTones[claim.status]} />
      </Row>
      <Text variant="small" color="muted">
        {[format.range(claim), claim.destination].filter(Boolean).join(' · ')}
      </Text>
    </Stack>
  );
}
