import { View } from 'react-native';
import { makeStyles, Text } from '../../ui';

const CORNERS = [
  { top: 0, left: 0 },
  { top: 0, right: 0 },
  { bottom: 0, right: 0 },
  { bottom: 0, left: 0 },
];

/** Four corners over the viewfinder. Touches pass through, to focus and zoom. */
export function FramingGuide({ hint }: { hint: string }) {
  const styles = useStyles();
  return (
    <View style={styles.overlay}>
      <View style={styles.frame}>
        {CORNERS.map((place, turns) => (
          <View key={turns} style={[styles.corner, place, { transform: [{ rotate: `${turns * 90}deg` }] }]} />
        ))}
      </View>
      <View style={styles.hint}>
        <Text variant="smallStrong" align="center">
          {hint}
        </Text>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
    pointerEvents: 'none',
  },
  frame: { flex: 1, width: '92%', maxWidth: 520 },
  corner: {
    position: 'absolute',
    width: 36,
    height: 36,
    borderTopWidth: 4,
    borderLeftWidth: 4,
    borderTopLeftRadius: radius.lg,
    borderColor: colors.accent,
  },
  hint: {
    paddingHorizontal: space.ms,
    paddingVertical: space.xs,
    borderRadius: radius.lg,
    backgroundColor: colors.page,
  },
}));
