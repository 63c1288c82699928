import { getContentError, getSizeError } from "@/domain/events";
import type { Files } from "@/services/files";

export type PickOutcome =
  | { readonly status: "read"; readonly text: string }
  | { readonly status: "rejected"; readonly message: string }
  | { readonly status: "cancelled" };

const UNREADABLE_MESSAGE = "That could not be read. Use a .txt file saved as UTF-8";

/** Never rejects. Errors within lines are left to the editor, where the user can correct them. */
export async function pickEventFile(files: Pick<Files, "pickFile">): Promise<PickOutcome> {
  try {
    const file = await files.pickFile();
    if (!file) return { status: "cancelled" };
    const sizeError = getSizeError(file.sizeBytes);
    if (sizeError) return { status: "rejected", message: sizeError };
    const text = await file.readText();
    const contentError = getContentError(text);
    return contentError ? { status: "rejected", message: contentError } : { status: "read", text };
  } catch {
    return { status: "rejected", message: UNREADABLE_MESSAGE };
  }
}
