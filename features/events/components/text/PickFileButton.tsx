import { useState } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import { Button, ConfirmSheet, Sheet, Text } from "@/components";
import { useServices } from "@/services";

import { pickEventFile, type PickOutcome } from "../../logic/pickEventFile";

interface PickFileButtonProps {
  /** Whether the file would replace text that is already in the editor. */
  shouldConfirm: boolean;
  style?: StyleProp<ViewStyle>;
  onLoadText: (text: string) => void;
}

export function PickFileButton({ shouldConfirm, style, onLoadText }: PickFileButtonProps) {
  const { files } = useServices();
  const [pendingOutcome, setPendingOutcome] = useState<PickOutcome | null>(null);
  const closeSheet = () => setPendingOutcome(null);

  async function handlePress() {
    const outcome = await pickEventFile(files);
    if (outcome.status === "read" && !shouldConfirm) onLoadText(outcome.text);
    else setPendingOutcome(outcome);
  }

  return (
    <>
      <Button icon="folder-open-outline" label="Pick a file" style={style} onPress={handlePress} />
      {pendingOutcome?.status === "read" && (
        <ConfirmSheet
          title="Replace the text?"
          message="The file takes the place of the text that is in the editor now."
          confirmLabel="Replace text"
          onConfirm={() => onLoadText(pendingOutcome.text)}
          onClose={closeSheet}
        />
      )}
      {pendingOutcome?.status === "rejected" && (
        <Sheet title="File not imported" onClose={closeSheet}>
          <Text color="textSecondary">{pendingOutcome.message}.</Text>
          <Button label="OK" onPress={closeSheet} />
        </Sheet>
      )}
    </>
  );
}
