import { motion } from '@hourwell/theme';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { withTiming, type SharedValue } from 'react-native-reanimated';
import { IconButton } from '../controls/IconButton';
import { makeStyles } from '../foundation/makeStyles';
import { Text } from '../foundation/Text';
import { useUi } from '../foundation/useUi';

interface SheetHeaderProps {
  title: string;
  /** How far down the sheet is dragged. */
  offset: SharedValue<number>;
  onClose(): void;
}

const closingDistance = 100;
const closingSpeed = 800;

export function SheetHeader({ title, offset, onClose }: SheetHeaderProps) {
  const styles = useStyles();
  const { labels } = useUi();
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      // It returns either way, since closing may first ask about unsaved input.
      offset.set(withTiming(0, { duration: motion.fast }));
      if (translationY > closingDistance || velocityY > closingSpeed) onClose();
    });
  return (
    <GestureDetector gesture={drag}>
      <View collapsable={false}>
        <View style={styles.handle} />
        <View style={styles.row}>
          <Text variant="heading" role="heading" grow>
            {title}
          </Text>
          <IconButton icon="x" color="muted" label={labels.close} onPress={onClose} />
        </View>
      </View>
    </GestureDetector>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  handle: {
    width: 40,
    height: 4,
    marginTop: space.sm,
    alignSelf: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.hairline,
  },
  row: { flexDirection: 'row', alignItems: 'center', padding: space.xs, paddingLeft: space.md },
}));
