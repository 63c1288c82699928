import { useState } from "react";

import { Column, PrimaryButton, Row, Sheet, TextField } from "@/components";
import { DieFace } from "@/components/dice";
import { getIntegerError, parseIntegerInRange } from "@/core/integerRange";
import type { Die } from "@/domain/boards";

interface EditDieFormProps {
  die: Die;
  onSave: (value: number) => void;
}

export function EditDieSheet({ onClose, ...props }: EditDieFormProps & { onClose: () => void }) {
  const { sides } = props.die;
  return (
    <Sheet title="Edit value" overline={`D${sides} · 1 to ${sides}`} onClose={onClose}>
      <EditDieForm {...props} />
    </Sheet>
  );
}

function EditDieForm({ die, onSave }: EditDieFormProps) {
  const initialText = String(die.value ?? "");
  const [text, setText] = useState(initialText);
  const range = { min: 1, max: die.sides };
  const value = parseIntegerInRange(text, range);

  function saveValue() {
    if (value !== null) onSave(value);
  }

  return (
    <>
      <Row gap="lg" align="flex-start">
        <Column aria-hidden>
          <DieFace sides={die.sides} value={value} size={72} />
        </Column>
        <Column fill>
          <TextField
            label="Value"
            value={text}
            error={text === initialText ? null : getIntegerError(text, range)}
            inputMode="numeric"
            returnKeyType="done"
            autoFocus
            selectTextOnFocus
            submitBehavior="submit"
            onChangeText={setText}
            onSubmitEditing={saveValue}
          />
        </Column>
      </Row>
      <PrimaryButton label="Save" disabled={value === null} onPress={saveValue} />
    </>
  );
}
