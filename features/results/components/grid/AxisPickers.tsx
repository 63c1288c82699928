import { useState } from "react";

import { Button, ChipGroup, Row, Sheet } from "@/components";
import type { DieSides } from "@/core/dice";

import { changeAxisDie, getFreePool, type GridLevel } from "../../logic/gridLevel";

const AXIS_NAMES = ["Rows", "Columns"];

interface AxisPickersProps {
  level: GridLevel;
  onChange: (level: GridLevel) => void;
}

/** Lets the user choose the two dice of a heat map, if there is a choice. */
export function AxisPickers({ level, onChange }: AxisPickersProps) {
  const [openAxisIndex, setOpenAxisIndex] = useState<number | null>(null);
  const options = getFreePool(level).map(({ sides }) => ({ value: sides, label: `D${sides}` }));
  if (level.otherPool.length === 0 || options.length === 1) return null;

  function chooseDie(axisIndex: number, sides: DieSides) {
    setOpenAxisIndex(null);
    onChange(changeAxisDie(level, axisIndex, sides));
  }

  return (
    <Row>
      {level.axisSides.map((sides, axisIndex) => (
        <Button
          key={axisIndex}
          label={`${AXIS_NAMES[axisIndex]}: D${sides}`}
          style={{ flex: 1, paddingHorizontal: 0 }}
          onPress={() => setOpenAxisIndex(axisIndex)}
        />
      ))}
      {openAxisIndex !== null && (
        <Sheet
          overline={AXIS_NAMES[openAxisIndex]}
          title="Choose a die"
          onClose={() => setOpenAxisIndex(null)}
        >
          <ChipGroup
            label="Die type"
            options={options}
            value={level.axisSides[openAxisIndex] ?? null}
            onChange={(sides) => chooseDie(openAxisIndex, sides)}
          />
        </Sheet>
      )}
    </Row>
  );
}
