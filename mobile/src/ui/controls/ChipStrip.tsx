import { space } from '@hourwell/theme';
import { ScrollView, StyleSheet, type ViewProps } from 'react-native';
import { Row } from '../layout/Row';

/** One line of chips that scrolls sideways, out to the screen's edges. */
export function ChipStrip(props: ViewProps) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      <Row {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.md },
  content: { paddingHorizontal: space.md },
});
