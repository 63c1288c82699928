import { useToast } from "@/components";
import { useServices } from "@/services";
import type { TextFile } from "@/services/files";

/** Each function reports its outcome in a toast, and never rejects. */
export function useTextExport() {
  const { clipboard, files } = useServices();
  const showToast = useToast();

  async function copyText(text: string): Promise<void> {
    const isCopied = await clipboard.copyText(text).catch(() => false);
    showToast(isCopied ? "Text copied" : "The text could not be copied");
  }

  async function saveFile(file: TextFile): Promise<void> {
    try {
      if (await files.saveFile(file)) showToast("File saved");
    } catch {
      showToast("The file could not be saved. Try another folder");
    }
  }

  async function shareFile(file: TextFile): Promise<void> {
    try {
      await files.shareFile(file);
    } catch {
      showToast("The file could not be shared. Copy the text instead");
    }
  }

  return { copyText, saveFile, shareFile };
}
