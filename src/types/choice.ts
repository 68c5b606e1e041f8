/** One option of a segmented control, a row of tabs or a picker. */
export interface Choice<Value> {
  value: Value;
  label: string;
  testID?: string;
}

export interface ChoiceProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}
