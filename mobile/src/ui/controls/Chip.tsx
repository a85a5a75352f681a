import { View } from 'react-native';
import { Icon } from '../foundation/Icon';
import type { IconName } from '../foundation/icons';
import { makeStyles } from '../foundation/makeStyles';
import { Tappable, type TappableProps } from '../foundation/Tappable';
import { Text } from '../foundation/Text';

interface ChipProps extends Pick<TappableProps, 'role' | 'aria-checked' | 'aria-label' | 'disabled'> {
  label: string;
  icon?: IconName;
  count?: number;
  selected?: boolean;
  onPress(): void;
}

export function Chip({ label, icon, count, selected, onPress, ...rest }: ChipProps) {
  const styles = useStyles();
  return (
    <Tappable {...rest} onPress={() => onPress()} style={styles.target}>
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={selected ? 'onAccent' : 'accent'} />}
        <Text variant="smallStrong" color={selected ? 'onAccent' : 'text'} numberOfLines={1}>
          {label}
        </Text>
        {count !== undefined && (
          <Text variant="small" color={selected ? 'onAccent' : 'muted'} tabular>
            {count}
          </Text>
        )}
      </View>
    </Tappable>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  target: {
    minHeight: size.touch,
    minWidth: size.touch,
    maxWidth: 280,
    borderRadius: radius.pill,
    justifyContent: 'center',
  },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.ms,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.accent, borderColor: colors.accent },
}));
