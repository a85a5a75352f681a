import { View } from 'react-native';
import { makeStyles } from '../foundation/makeStyles';
import { Tappable } from '../foundation/Tappable';
import { Text } from '../foundation/Text';
import { IconButton } from './IconButton';

interface Step {
  /** What a screen reader says, such as "Previous week". */
  label: string;
  onPress(): void;
  disabled?: boolean;
}

interface StepperProps {
  label: string;
  detail?: string;
  previous: Step;
  next: Step;
  /** Makes the label a button, to pick a date or go back to today. */
  onPress?(): void;
}

/** Steps through days, weeks or periods: ‹ label ›. */
export function Stepper({ label, detail, previous, next, onPress }: StepperProps) {
  const styles = useStyles();
  const words = (
    <>
      <Text variant="section" color={onPress ? 'accent' : 'text'} align="center" aria-live="polite">
        {label}
      </Text>
      {!!detail && (
        <Text variant="small" color="muted" align="center">
          {detail}
        </Text>
      )}
    </>
  );
  return (
    <View style={styles.stepper}>
      <IconButton icon="chevron-left" variant="card" {...previous} />
      {onPress ? (
        <Tappable onPress={() => onPress()} style={styles.words}>
          {words}
        </Tappable>
      ) : (
        <View style={styles.words}>{words}</View>
      )}
      <IconButton icon="chevron-right" variant="card" {...next} />
    </View>
  );
}

const useStyles = makeStyles(({ size, space }) => ({
  stepper: {
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  words: { flex: 1, minHeight: size.touch, justifyContent: 'center' },
}));
