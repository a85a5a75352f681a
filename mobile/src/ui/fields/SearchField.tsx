import { useState } from 'react';
import { View } from 'react-native';
import { IconButton } from '../controls/IconButton';
import { Icon } from '../foundation/Icon';
import { makeStyles } from '../foundation/makeStyles';
import { useUi } from '../foundation/useUi';
import { Input } from './Input';

interface SearchFieldProps {
  /** Also the placeholder. */
  label?: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps) {
  const styles = useStyles();
  const { labels } = useUi();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.box, focused && styles.focused]}>
      <Icon name="search" size={18} color="muted" />
      <Input
        kind="code"
        role="searchbox"
        aria-label={label ?? labels.search}
        placeholder={label ?? labels.search}
        returnKeyType="search"
        maxLength={100}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton icon="x" color="muted" label={labels.clear} onPress={() => onChangeText('')} />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: 14,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.recess,
    backgroundColor: colors.recess,
  },
  focused: { borderColor: colors.accent },
  input: { flex: 1 },
}));
