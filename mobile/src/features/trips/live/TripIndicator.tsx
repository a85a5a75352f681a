import { size } from '@hourwell/theme';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { formatStopwatch } from '../../../i18n/createFormat';
import { useFormat } from '../../../i18n/useFormat';
import { useTexts } from '../../../i18n/useTexts';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { Icon, makeStyles, Tappable, Text, useTheme } from '../../../ui';
import type { Drive } from '../recording/Drive';
import { recordingTexts } from '../recording/recordingTexts';
import { useRecorder } from '../recording/useRecorder';
import { useLiveTrip } from './useLiveTrip';

function DrivePill({ drive }: { drive: Drive }) {
  const t = useTexts(recordingTexts);
  const format = useFormat();
  const styles = useStyles();
  const { tones } = useTheme();
  const navigation = useAppNavigation();
  const { running, halted, reading, drivenMs, stillSince } = useLiveTrip(drive);
  const tone = halted ? 'danger' : running && stillSince === null ? 'accent' : 'warning';
  const state = halted ? 'halted' : running ? 'running' : 'paused';

  return (
    <Tappable
      role="button"
      style={[styles.pill, { backgroundColor: tones[tone].tint }]}
      onPress={() => navigation.navigate('LiveTrip')}
    >
      <Icon name={running ? 'navigation' : 'pause'} color={tone} size={18} />
      <Text grow variant="smallStrong" color={tone}>
        {t(stillSince === null ? `indicator.${state}` : 'standstill.title')}
      </Text>
      <Text variant="smallStrong" color={tone} tabular>
        {reading && `${format.number(reading.distanceKm, 1, 1)} km · `}
        {formatStopwatch(drivenMs)}
      </Text>
      <Icon name="chevron-right" color={tone} size={16} />
    </Tappable>
  );
}

/** Shows that a trip is under way, and leads back to it. `flush` is for a screen that has its own gutters. */
export function TripIndicator({ flush = false }: { flush?: boolean }) {
  const styles = useStyles();
  const drive = useStore(useRecorder().store, (state) => state.drive);
  return (
    drive && (
      <View style={!flush && styles.gutters}>
        <DrivePill drive={drive} />
      </View>
    )
  );
}

const useStyles = makeStyles(({ space, radius }) => ({
  gutters: {
    width: '100%',
    maxWidth: size.wide,
    alignSelf: 'center',
    paddingHorizontal: space.md,
    paddingBottom: space.xs,
  },
  pill: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.ms,
    paddingVertical: space.xs,
    borderRadius: radius.xxl,
  },
}));
