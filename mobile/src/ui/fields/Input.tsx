import type { Ref } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';
import { makeStyles } from '../foundation/makeStyles';
import { useTheme } from '../foundation/useTheme';

const digitsAndSigns = Platform.select({ ios: 'numbers-and-punctuation', default: 'numeric' } as const);

const keypads = {
  text: {},
  /** Identifiers, registration numbers and currencies. */
  code: { autoCapitalize: 'none', autoCorrect: false, spellCheck: false },
  integer: { keyboardType: 'number-pad' },
  decimal: { keyboardType: 'decimal-pad' },
  /** An amount that can be negative. */
  signed: { keyboardType: digitsAndSigns, autoCorrect: false },
  /** A clock time or a duration. */
  time: { keyboardType: digitsAndSigns, autoCorrect: false, selectTextOnFocus: true },
} satisfies Record<string, TextInputProps>;

export interface InputProps extends TextInputProps {
  /** Chooses the keypad. */
  kind?: keyof typeof keypads;
  ref?: Ref<TextInput>;
}

/** A themed text input with no frame. Whatever holds it shows the focus. */
export function Input({ kind = 'text', style, ...rest }: InputProps) {
  const styles = useStyles();
  const { colors, dark } = useTheme();
  return (
    <TextInput
      placeholderTextColor={colors.muted}
      cursorColor={colors.accent}
      keyboardAppearance={dark ? 'dark' : 'light'}
      maxFontSizeMultiplier={2}
      {...keypads[kind]}
      {...rest}
      style={[styles.input, style]}
    />
  );
}

const useStyles = makeStyles(({ colors, size }) => ({
  input: {
    minWidth: 0,
    minHeight: size.touch,
    fontSize: 16,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
