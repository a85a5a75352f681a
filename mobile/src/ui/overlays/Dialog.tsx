import { useEffect } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { Button } from '../controls/Button';
import { makeStyles } from '../foundation/makeStyles';
import { Text } from '../foundation/Text';
import { useUi } from '../foundation/useUi';
import type { Question } from './overlayStore';
import { useEntrance } from './useEntrance';

interface DialogProps extends Question {
  answer(confirmed: boolean): void;
}

export function Dialog({ title, message, confirmLabel, cancelLabel, destructive, answer }: DialogProps) {
  const styles = useStyles();
  const { labels } = useUi();
  const entrance = useEntrance(16);
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <View style={styles.scrim}>
      <Animated.View onAccessibilityEscape={() => answer(false)} style={[styles.dialog, entrance.style]}>
        <ScrollView bounces={false} contentContainerStyle={styles.content}>
          <Text variant="heading" role="heading">
            {title}
          </Text>
          {!!message && <Text color="muted">{message}</Text>}
          <View style={styles.buttons}>
            <Button
              label={cancelLabel ?? labels.cancel}
              variant="outlined"
              onPress={() => answer(false)}
              style={styles.button}
            />
            <Button
              label={confirmLabel}
              variant={destructive ? 'destructive' : 'filled'}
              onPress={() => answer(true)}
              style={styles.button}
            />
          </View>
        </ScrollView>
      </Animated.View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, shadow, space }) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 400,
    maxHeight: '80%',
    borderRadius: radius.xxl,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
    boxShadow: shadow.raised,
  },
  content: { padding: space.lg, gap: space.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: space.sm, marginTop: space.md },
  button: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
}));
