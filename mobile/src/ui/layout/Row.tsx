import { StyleSheet } from 'react-native';
import { Stack, type StackProps } from './Stack';

export function Row({ align = 'center', wrap, style, ...rest }: StackProps & { wrap?: boolean }) {
  return <Stack {...rest} align={align} style={[styles.row, wrap && styles.wrap, style]} />;
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' }, wrap: { flexWrap: 'wrap' } });
