import { ToggleRow, type ToggleProps } from './ToggleRow';

interface RadioRowProps extends Omit<ToggleProps, 'value' | 'onChange'> {
  selected: boolean;
  onSelect(): void;
}

export function RadioRow({ selected, onSelect, ...rest }: RadioRowProps) {
  return <ToggleRow role="radio" {...rest} value={selected} onChange={() => onSelect()} />;
}
