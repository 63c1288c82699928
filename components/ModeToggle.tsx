import { SegmentedControl } from "./SegmentedControl";

const MODE_OPTIONS = [
  { value: "roll", label: "Roll" },
  { value: "simulate", label: "Simulate" },
] as const;

interface ModeToggleProps {
  mode: (typeof MODE_OPTIONS)[number]["value"];
  onSwitch: () => void;
}

export function ModeToggle({ mode, onSwitch }: ModeToggleProps) {
  return (
    <SegmentedControl
      label="Mode"
      options={MODE_OPTIONS}
      value={mode}
      onChange={(selectedMode) => {
        if (selectedMode !== mode) onSwitch();
      }}
    />
  );
}
