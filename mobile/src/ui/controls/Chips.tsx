import { useHaptic } from '../foundation/useUi';
import { Chip } from './Chip';
import { ChipStrip } from './ChipStrip';
import type { ChoiceProps } from './Choice';

/** A filter: one of several. */
export function Chips<Value extends string>({ label, options, value, onChange }: ChoiceProps<Value>) {
  const haptic = useHaptic();
  return (
    <ChipStrip role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          selected={option.value === value}
          label={option.label}
          count={option.count}
          onPress={() => {
            haptic('select');
            onChange(option.value);
          }}
        />
      ))}
    </ChipStrip>
  );
}
