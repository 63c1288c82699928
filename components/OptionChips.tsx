import type { StyleProp, ViewStyle } from "react-native";

import { Chip } from "./Chip";

interface Option<Value> {
  readonly value: Value;
  readonly label: string;
  readonly isDisabled?: boolean;
}

export interface OptionGroupProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

interface OptionChipsProps<Value> extends Omit<OptionGroupProps<Value>, "label"> {
  chipStyle?: StyleProp<ViewStyle>;
}

export function OptionChips<Value>({
  options,
  value,
  chipStyle,
  onChange,
}: OptionChipsProps<Value>) {
  return options.map((option) => (
    <Chip
      key={option.label}
      label={option.label}
      isSelected={option.value === value}
      disabled={option.isDisabled}
      style={chipStyle}
      onPress={() => onChange(option.value)}
    />
  ));
}
