import { useState } from "react";

import { PrimaryButton, TextField } from "@/components";
import { getIntegerError, parseIntegerInRange } from "@/core/integerRange";

interface GoToRowFormProps {
  rowCount: number;
  onSubmit: (rowNumber: number) => void;
}

export function GoToRowForm({ rowCount, onSubmit }: GoToRowFormProps) {
  const [text, setText] = useState("");
  const range = { min: 1, max: rowCount };
  const rowNumber = parseIntegerInRange(text, range);

  function submitRowNumber() {
    if (rowNumber !== null) onSubmit(rowNumber);
  }

  return (
    <>
      <TextField
        label="Row number"
        inputMode="numeric"
        autoFocus
        value={text}
        error={text === "" ? null : getIntegerError(text, range)}
        onChangeText={setText}
        onSubmitEditing={submitRowNumber}
      />
      <PrimaryButton label="Go" disabled={rowNumber === null} onPress={submitRowNumber} />
    </>
  );
}
