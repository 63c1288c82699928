// On Android, React Native's own ScrollView loses its drag to an enclosing sheet.
import { ScrollView } from "react-native-gesture-handler";

import { Row } from "./Flex";
import { OptionChips, type OptionGroupProps } from "./OptionChips";

interface ChipGroupProps<Value> extends OptionGroupProps<Value> {
  /** Keeps the chips on one line that scrolls sideways. By default they wrap. */
  isScrollable?: boolean;
}

export function ChipGroup<Value>({
  label,
  isScrollable = false,
  ...optionProps
}: ChipGroupProps<Value>) {
  const chips = (
    <Row
      wrap={!isScrollable}
      role="radiogroup"
      aria-label={label}
      style={{ flexShrink: isScrollable ? 0 : 1 }}
    >
      <OptionChips {...optionProps} />
    </Row>
  );
  if (!isScrollable) return chips;
  return (
    <ScrollView horizontal style={{ flexGrow: 0, flexShrink: 0 }}>
      {chips}
    </ScrollView>
  );
}
