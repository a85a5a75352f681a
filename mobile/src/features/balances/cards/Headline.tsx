import { StyleSheet } from 'react-native';
import { Row, Text } from '../../../ui';

export function Headline({ value, caption }: { value: string; caption?: string }) {
  return (
    <Row accessible wrap style={styles.headline}>
      <Text variant="display">{value}</Text>
      {!!caption && <Text color="muted">{caption}</Text>}
    </Row>
  );
}

const styles = StyleSheet.create({ headline: { alignItems: 'baseline', rowGap: 0 } });
