import { ActionSheet } from "@/components";
import { createEventFileName, formatEventText, type EventDefinition } from "@/domain/events";

import { useTextExport } from "../hooks/useTextExport";

interface ExportEventSheetProps {
  event: EventDefinition;
  onClose: () => void;
}

export function ExportEventSheet({ event, onClose }: ExportEventSheetProps) {
  const { copyText, saveFile, shareFile } = useTextExport();
  const file = { name: createEventFileName(event.name), text: formatEventText(event) };
  return (
    <ActionSheet
      overline="Export/share"
      title={event.name}
      onClose={onClose}
      actions={[
        {
          label: "Copy text",
          icon: "copy-outline",
          caption: "Four lines to paste anywhere",
          onPress: () => copyText(file.text),
        },
        {
          label: "Save as file",
          icon: "download-outline",
          caption: file.name,
          onPress: () => saveFile(file),
        },
        {
          label: "Share",
          icon: "share-outline",
          caption: "Send the file to a friend",
          onPress: () => shareFile(file),
        },
      ]}
    />
  );
}
