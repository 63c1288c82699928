import { ScrollView } from "react-native";

import { Chip } from "./Chip";
import { Row } from "./Flex";

export interface Option<Value> {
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

interface ChipGroupProps<Value> extends OptionGroupProps<Value> {
  /** Keeps the chips on one line that scrolls sideways. By default they wrap. */
  isScrollable?: boolean;
}

export function ChipGroup<Value>({
  label,
  options,
  value,
  isScrollable = false,
  onChange,
}: ChipGroupProps<Value>) {
  const chips = (
    <Row
      wrap={!isScrollable}
      role="radiogroup"
      aria-label={label}
      style={{ flexShrink: isScrollable ? 0 : 1 }}
    >
      {options.map((option) => (
        <Chip
          key={option.label}
          label={option.label}
          isSelected={option.value === value}
          disabled={option.isDisabled}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
  if (!isScrollable) return chips;
  return (
    <ScrollView horizontal style={{ flexGrow: 0, flexShrink: 0 }}>
      {chips}
    </ScrollView>
  );
}
