import type { Tone } from '@hourwell/theme';
import { View } from 'react-native';
import { makeStyles } from '../foundation/makeStyles';
import { useTheme } from '../foundation/useTheme';

interface ProgressBarProps {
  /** From 0 to 1. */
  value: number;
  /** What a screen reader says. */
  label: string;
  tone?: Tone;
}

export function ProgressBar({ value, label, tone = 'accent' }: ProgressBarProps) {
  const styles = useStyles();
  const { tones } = useTheme();
  const percent = Math.round(Math.min(1, Math.max(0, value || 0)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: tones[tone].solid }]} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  track: {
    height: 8,
    alignSelf: 'stretch',
    borderRadius: radius.pill,
    backgroundColor: colors.hairline,
    overflow: 'hidden',
  },
  fill: { height: '100%', borderRadius: radius.pill },
}));
