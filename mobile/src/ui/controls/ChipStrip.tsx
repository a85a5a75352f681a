import { ScrollView, StyleSheet, type ViewProps } from 'react-native';
import { Row } from '../layout/Row';

/** One line of chips that scrolls sideways. */
export function ChipStrip(props: ViewProps) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.strip}
    >
      <Row {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ strip: { flexGrow: 0, flexShrink: 0 } });
