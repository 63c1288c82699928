import { clampToRange, parseIntegerInRange, type IntegerRange } from "@/core/integerRange";

import { Row } from "./Flex";
import { IconButton } from "./IconButton";
import { IntegerInput } from "./Input";

interface StepperProps {
  /** The accessible name of the number. */
  label: string;
  text: string;
  range: IntegerRange;
  onChangeText: (text: string) => void;
}

export function Stepper({ label, text, range, onChangeText }: StepperProps) {
  const value = parseIntegerInRange(text, range);

  function stepValue(delta: number) {
    // From invalid text, a step goes to the nearest valid value.
    const nextValue = value === null ? parseInt(text, 10) || range.min : value + delta;
    onChangeText(String(clampToRange(nextValue, range)));
  }

  return (
    <Row gap="xs">
      <IconButton
        icon="remove"
        label={`Decrease ${label}`}
        disabled={value === range.min}
        onPress={() => stepValue(-1)}
      />
      <IntegerInput
        label={label}
        value={text}
        isInvalid={value === null}
        onChangeText={onChangeText}
        style={range.max < 1000 && { width: 56 }}
      />
      <IconButton
        icon="add"
        label={`Increase ${label}`}
        disabled={value === range.max}
        onPress={() => stepValue(1)}
      />
    </Row>
  );
}
