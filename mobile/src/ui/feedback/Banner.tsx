import { radius, size, space, type Tone } from '@hourwell/theme';
import { StyleSheet, View } from 'react-native';
import type { Action } from '../foundation/Action';
import { Icon } from '../foundation/Icon';
import type { IconName } from '../foundation/icons';
import { Tappable } from '../foundation/Tappable';
import { Text } from '../foundation/Text';
import { useTheme } from '../foundation/useTheme';
import { Stack } from '../layout/Stack';
import { toneIcons } from './toneIcons';
import { useAnnouncement } from './useAnnouncement';

interface BannerProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message: string;
  action?: Action;
  secondaryAction?: Action;
}

/** Something to know about this screen, for as long as it holds. */
export function Banner({ tone = 'info', icon, title, message, action, secondaryAction }: BannerProps) {
  const { tones } = useTheme();
  const actions = [action, secondaryAction].filter((one) => one !== undefined);
  useAnnouncement(tone === 'danger' ? message : null);
  return (
    <View style={[styles.banner, { backgroundColor: tones[tone].tint }]}>
      <Icon name={icon ?? toneIcons[tone]} color={tone} size={18} bold />
      <View style={styles.body}>
        <Stack
          accessible
          role={tone === 'danger' || tone === 'warning' ? 'alert' : 'status'}
          gap="xxs"
          style={styles.words}
        >
          {!!title && (
            <Text variant="smallStrong" color={tone}>
              {title}
            </Text>
          )}
          <Text variant="small">{message}</Text>
        </Stack>
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map(({ label, onPress }) => (
              <Tappable key={label} onPress={() => onPress()} style={styles.action}>
                <Text variant="smallStrong" color={tone} style={styles.link}>
                  {label}
                </Text>
              </Tappable>
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: 10, padding: space.ms, borderRadius: radius.lg },
  // The actions stand beside the words where there is room, and otherwise under them.
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.lg,
    rowGap: space.sm,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 320 },
  actions: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.lg,
    marginVertical: -13,
  },
  action: { minHeight: size.touch, minWidth: size.touch, maxWidth: '100%', justifyContent: 'center' },
  link: { textDecorationLine: 'underline' },
});
