import { dateAt, type Instant } from '@hourwell/domain/calendar';
import { FORGOTTEN_AFTER_HOURS, forgotToPunchOut, nextPunchType } from '@hourwell/domain/punch';
import { useDebounced } from '../../data/useDebounced';
import { formatStopwatch } from '../../i18n/createFormat';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { useProfile, useToday } from '../../providers/SessionContext';
import { useNow } from '../../providers/useNow';
import { Banner, Button, Card, Icon, Row, Stack, StatusPill, Text } from '../../ui';
import { punchTexts } from './punchTexts';
import { usePunch } from './usePunch';
import { usePunchState } from './usePunchState';

/** The card mentions a punch that takes longer, and does not grow and shrink for one that goes straight through. */
const USUALLY_SENT_WITHIN_MS = 1500;

function Elapsed({ since }: { since: Instant }) {
  return (
    <Text role="timer" variant="display" color="accent" numberOfLines={1}>
      {formatStopwatch(useNow(1000) - since)}
    </Text>
  );
}

/** The state, the running time and the punch button, which stays where it is under the thumb. */
export function PunchCard() {
  const t = useTexts(punchTexts);
  const format = useFormat();
  const today = useToday();
  const { zone } = useProfile().organisation;
  const { state, pendingSync } = usePunchState();
  const isHeldUp = useDebounced(pendingSync > 0, USUALLY_SENT_WITHIN_MS) && pendingSync > 0;
  const punchNow = usePunch();
  const forgot = forgotToPunchOut(state, useNow(30_000));
  const next = nextPunchType(state);
  const isIn = state?.type === 'in';
  const when = (at: Instant) => (dateAt(at, zone) === today ? format.time(at) : format.dayAndTime(at));

  return (
    <Card gap="ms">
      <Row>
        <Stack gap="xs" align="flex-start" grow>
          <StatusPill label={t(isIn ? 'state.in' : 'state.out')} tone={isIn ? 'success' : 'neutral'} />
          <Text variant="small" color="muted">
            {state ? t(`punchedAt.${state.type}`, { time: when(state.at) }) : t('neverPunched')}
          </Text>
        </Stack>
        {isIn && !forgot && <Elapsed since={state.at} />}
      </Row>
      {forgot && <Banner tone="warning" message={t('forgot', { hours: FORGOTTEN_AFTER_HOURS })} />}
      <Button
        label={forgot ? t('sayWhenYouLeft') : t(`action.${next}`)}
        icon={`log-${next}`}
        variant={isIn && !forgot ? 'tinted' : 'filled'}
        onPress={punchNow}
      />
      {isHeldUp && (
        <Row justify="center">
          <Icon name="cloud-upload" size={16} color="muted" />
          <Text variant="small" color="muted">
            {t('waiting', { count: pendingSync })}
          </Text>
        </Row>
      )}
    </Card>
  );
}
