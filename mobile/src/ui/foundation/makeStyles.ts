import type { Theme } from '@hourwell/theme';
import { StyleSheet } from 'react-native';
import { useTheme } from './useTheme';

/** Returns a hook for a style sheet that is built once per theme. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(build: (theme: Theme) => Styles) {
  const sheets: { light?: Styles; dark?: Styles } = {};
  return function useStyles(): Styles {
    const theme = useTheme();
    return (sheets[theme.dark ? 'dark' : 'light'] ??= StyleSheet.create(build(theme)));
  };
}
