import { StyleSheet, type TextStyle } from 'react-native';

/** A style for each entry of a scale. It costs less than an inline one, which matters in parts drawn by the hundred. */
export const stylesOf = <Name extends string, Value>(
  scale: Record<Name, Value>,
  styleOf: (value: Value) => TextStyle,
) =>
  StyleSheet.create(
    Object.fromEntries(Object.entries<Value>(scale).map(([name, value]) => [name, styleOf(value)])),
  ) as Record<Name, TextStyle>;
