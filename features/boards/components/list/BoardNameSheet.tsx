import { useState } from "react";

import { PrimaryButton, Sheet, TextField } from "@/components";
import { getNameError } from "@/domain/names";

interface BoardNameFormProps {
  initialName: string;
  submitLabel: string;
  onSubmit: (name: string) => void;
}

interface BoardNameSheetProps extends BoardNameFormProps {
  title: string;
  onClose: () => void;
}

export function BoardNameSheet({ title, onClose, ...formProps }: BoardNameSheetProps) {
  return (
    <Sheet title={title} onClose={onClose}>
      <BoardNameForm {...formProps} />
    </Sheet>
  );
}

function BoardNameForm({ initialName, submitLabel, onSubmit }: BoardNameFormProps) {
  const [name, setName] = useState(initialName);
  const error = getNameError(name);

  function submitName() {
    if (error === null) onSubmit(name);
  }

  return (
    <>
      <TextField
        label="Board name"
        value={name}
        error={error}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onChangeText={setName}
        onSubmitEditing={submitName}
      />
      <PrimaryButton label={submitLabel} disabled={error !== null} onPress={submitName} />
    </>
  );
}
