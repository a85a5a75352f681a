import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { useShowError } from '../../../data/useShowError';
import { useFormat } from '../../../i18n/useFormat';
import { useSession } from '../../../providers/SessionContext';
import { useDraft } from '../../../store/useDraft';
import { Input, makeStyles, useAdvance } from '../../../ui';
import { cellKey, type CellPlace, saveTypedCell, type TypedCell } from './typedCells';

interface HoursCellProps extends CellPlace {
  /** The name of its line. */
  name: string;
  /** What the report holds. */
  saved: string;
}

/** What is typed is this cell's own state, so a key redraws nothing else. */
export function HoursCell({ name, saved, ...place }: HoursCellProps) {
  const styles = useStyles();
  const format = useFormat();
  const session = useSession();
  const showError = useShowError();
  const input = useRef<TextInput>(null);
  const advance = useAdvance(input, true);
  const [focused, setFocused] = useState(false);
  const [typed, setTyped] = useDraft<TypedCell>(cellKey(place));
  return (
    <Input
      ref={input}
      kind="time"
      aria-label={`${format.day(place.date)}, ${name}`}
      aria-invalid={!!typed?.refusal}
      maxLength={8}
      selectTextOnFocus={saved !== ''}
      returnKeyType="next"
      submitBehavior="submit"
      value={typed?.text ?? saved}
      onChangeText={(text) => setTyped(text === saved ? null : { ...place, text, refusal: null })}
      onSubmitEditing={advance}
      onFocus={() => setFocused(true)}
      onBlur={() => {
        setFocused(false);
        saveTypedCell(session, place).catch(showError);
      }}
      style={[styles.cell, focused && styles.focused, typed?.refusal && styles.refused]}
    />
  );
}

const useStyles = makeStyles(({ colors, tones, radius }) => ({
  cell: {
    flex: 1,
    padding: 0,
    textAlign: 'center',
    fontVariant: ['tabular-nums'],
    borderRadius: radius.sm,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  focused: { borderColor: colors.accent, backgroundColor: colors.card },
  refused: { borderColor: tones.danger.solid, backgroundColor: tones.danger.tint },
}));
