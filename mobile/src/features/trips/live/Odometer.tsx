import { useWindowDimensions } from 'react-native';
import { useFormat } from '../../../i18n/useFormat';
import { useTexts } from '../../../i18n/useTexts';
import { Stack, Text } from '../../../ui';
import { recordingTexts } from '../recording/recordingTexts';
import { Beacon } from './Beacon';

const TONES = { running: 'accent', paused: 'warning', idle: 'neutral' } as const;
const TALL_SCREEN = 800;

/** What a driver reads at a glance: whether it records, and how far it has come. */
export function Odometer({ state, km }: { state: keyof typeof TONES; km: number | null }) {
  const t = useTexts(recordingTexts);
  const format = useFormat();
  const { height } = useWindowDimensions();
  return (
    <Stack align="center" gap="ms">
      <Beacon tone={TONES[state]} rippling={state === 'running'} size={height < TALL_SCREEN ? 64 : 96} />
      <Stack align="center" gap="xxs">
        <Text variant="timer" tabular adjustsFontSizeToFit numberOfLines={1}>
          {km === null ? '–' : format.number(km, 1, 1)} km
        </Text>
        <Text variant="figure" color={TONES[state]} align="center" aria-live="polite">
          {t(`state.${state}`)}
        </Text>
        <Text variant="small" color="muted" align="center">
          {t(state === 'paused' ? 'pausedNote' : 'onlyWhileRunning')}
        </Text>
      </Stack>
    </Stack>
  );
}
