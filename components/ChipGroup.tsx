import { Chip } from "./Chip";
import { Row } from "./Flex";

export interface Option<Value> {
  readonly value: Value;
  readonly label: string;
}

export interface OptionGroupProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function ChipGroup<Value>({ label, options, value, onChange }: OptionGroupProps<Value>) {
  return (
    <Row wrap role="radiogroup" aria-label={label} style={{ flexShrink: 1 }}>
      {options.map((option) => (
        <Chip
          key={option.label}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}
