import { lightTheme, space, typography } from '@hourwell/theme';
import { useEffect } from 'react';
import { StyleSheet, Text, View } from 'react-native';

/** What a build with missing or unsafe settings shows instead of the app. It is for whoever made the build. */
export function NotConfigured({ problems, onShown }: { problems: string[]; onShown(): void }) {
  useEffect(onShown, [onShown]);
  return (
    <View style={styles.page}>
      <Text role="heading" style={styles.title}>
        Hourwell is not configured
      </Text>
      {[...problems, 'Correct mobile/config.json and build again.'].map((line) => (
        <Text key={line} style={styles.line}>
          {line}
        </Text>
      ))}
    </View>
  );
}

const { colors } = lightTheme;
const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center', gap: space.sm, padding: space.lg, backgroundColor: colors.page },
  title: { ...typography.title, color: colors.text },
  line: { ...typography.body, color: colors.text },
});
