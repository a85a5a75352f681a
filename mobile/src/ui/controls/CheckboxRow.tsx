import { View } from 'react-native';
import { Icon } from '../foundation/Icon';
import { makeStyles } from '../foundation/makeStyles';
import { ToggleRow, type ToggleProps } from './ToggleRow';

export function CheckboxRow(props: ToggleProps) {
  const styles = useStyles();
  return (
    <ToggleRow role="checkbox" {...props}>
      <View style={[styles.box, props.value && styles.checked]}>
        {props.value && <Icon name="check" size={16} color="onAccent" bold />}
      </View>
    </ToggleRow>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
    borderWidth: 1.5,
    borderColor: colors.outline,
  },
  checked: { backgroundColor: colors.accent, borderColor: colors.accent },
}));
