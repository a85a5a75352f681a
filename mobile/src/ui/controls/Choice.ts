export interface Choice<Value extends string> {
  value: Value;
  label: string;
  count?: number;
}

export interface ChoiceProps<Value extends string> {
  /** Names the group for a screen reader. */
  label?: string;
  options: readonly Choice<Value>[];
  value: Value | null;
  onChange(value: NoInfer<Value>): void;
}
