import { ToggleRow, type ToggleProps } from './ToggleRow';

export function CheckboxRow(props: ToggleProps) {
  return <ToggleRow role="checkbox" {...props} />;
}
