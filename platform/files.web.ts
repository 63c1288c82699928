import { getDocumentAsync } from "expo-document-picker";

import type { Files, TextFile } from "@/services/files";

function downloadFile({ name, text }: TextFile): void {
  const link = document.createElement("a");
  link.href = `data:text/plain;charset=utf-8,${encodeURIComponent(text)}`;
  link.download = name;
  link.click();
}

export const files: Files = {
  async saveFile(file) {
    downloadFile(file);
    return true;
  },

  shareFile: async (file) => downloadFile(file),

  async pickFile() {
    const { assets } = await getDocumentAsync({ type: "text/*" });
    const file = assets?.[0]?.file;
    return file ? { sizeBytes: file.size, readText: () => file.text() } : null;
  },
};
