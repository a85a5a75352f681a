import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '../foundation/makeStyles';
import { Text } from '../foundation/Text';
import { Stack } from '../layout/Stack';

interface TabHeaderProps {
  title: string;
  subtitle?: string;
}

/** The top of each tab. Its children, such as the bell, stand on the right. */
export function TabHeader({ title, subtitle, children }: PropsWithChildren<TabHeaderProps>) {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <View style={styles.row}>
        <Stack gap="none" grow>
          {!!subtitle && (
            <Text variant="small" color="muted" numberOfLines={1} maxFontSizeMultiplier={1.3}>
              {subtitle}
            </Text>
          )}
          <Text
            variant="title"
            role="heading"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1.3}
          >
            {title}
          </Text>
        </Stack>
        {children}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, size, space }) => ({
  header: { backgroundColor: colors.page },
  row: {
    width: '100%',
    maxWidth: size.wide,
    minHeight: 64,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md + space.xs,
    paddingRight: space.md,
    paddingVertical: space.sm,
  },
}));
