import { View } from 'react-native';
import { makeStyles } from '../foundation/makeStyles';
import { Tappable } from '../foundation/Tappable';
import { Text } from '../foundation/Text';
import { useHaptic } from '../foundation/useUi';
import type { ChoiceProps } from './Choice';

/** Switches between two to four views of one screen. */
export function Segments<Value extends string>({ label, options, value, onChange }: ChoiceProps<Value>) {
  const styles = useStyles();
  const haptic = useHaptic();
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const selected = option.value === value;
        const ink = selected ? 'onAccent' : 'muted';
        return (
          <Tappable
            key={option.value}
            role="tab"
            aria-selected={selected}
            onPress={() => {
              haptic('select');
              onChange(option.value);
            }}
            style={styles.target}
          >
            <View style={[styles.segment, selected && styles.selected]}>
              <Text variant="smallStrong" color={ink} align="center">
                {option.label}
              </Text>
              {!!option.count && (
                <Text variant="small" color={ink} tabular>
                  {option.count}
                </Text>
              )}
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radius.lg, backgroundColor: colors.recess },
  target: { flexGrow: 1, maxWidth: '100%', minHeight: size.touch, padding: 3, borderRadius: radius.lg },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: radius.lg - 3,
  },
  selected: { backgroundColor: colors.accent },
}));
