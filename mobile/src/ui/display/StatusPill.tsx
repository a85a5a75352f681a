import { radius, space, type Tone } from '@hourwell/theme';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../foundation/Icon';
import type { IconName } from '../foundation/icons';
import { Text } from '../foundation/Text';
import { useTheme } from '../foundation/useTheme';

export function StatusPill({ label, tone, icon }: { label: string; tone: Tone; icon?: IconName }) {
  const { solid, tint } = useTheme().tones[tone];
  return (
    <View style={styles.hug}>
      <View style={[styles.pill, { backgroundColor: tint }]}>
        {icon ? (
          <Icon name={icon} size={12} color={tone} bold />
        ) : (
          <View style={[styles.dot, { backgroundColor: solid }]} />
        )}
        <Text variant="tiny" color={tone}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hug: { flexDirection: 'row', maxWidth: '100%' },
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.md,
  },
  dot: { width: 6, height: 6, borderRadius: 3 },
});
