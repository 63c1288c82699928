import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import type { Files } from "@/services/files";

const MIME_TYPE = "text/plain";

/** The directory picker reports a cancellation as an error with this code. */
const CANCELLATION_CODE =
  Platform.OS === "ios" ? "ERR_FILE_PICKING_CANCELLED" : "ERR_PICKER_CANCELLED";

function pickDirectory(): Promise<Directory | null> {
  return Directory.pickDirectoryAsync().catch((error: { code?: string }) => {
    if (error.code === CANCELLATION_CODE) return null;
    throw error;
  });
}

/** On iOS, `createFile` throws if the name exists. Android's document provider numbers it itself. */
function findUnusedName(directory: Directory, name: string): string {
  if (Platform.OS === "android") return name;
  let candidate = name;
  for (let copyNumber = 2; new File(directory, candidate).exists; copyNumber++) {
    candidate = name.replace(/(\.\w+)?$/, `-${copyNumber}$1`);
  }
  return candidate;
}

export const files: Files = {
  async saveFile({ name, text }) {
    const directory = await pickDirectory();
    if (!directory) return false;
    directory.createFile(findUnusedName(directory, name), MIME_TYPE).write(text);
    return true;
  },

  async shareFile({ name, text }) {
    // The file stays in the cache, because the receiving app may read it after the sheet closes.
    const file = new File(Paths.cache, name);
    file.write(text);
    await shareAsync(file.uri, { mimeType: MIME_TYPE, UTI: "public.plain-text" });
  },

  async pickFile() {
    const { canceled, result } = await File.pickFileAsync({ mimeTypes: ["text/*"] });
    // Contrary to its declared type, `size` is null for a file whose attributes cannot be read.
    return canceled ? null : { sizeBytes: result.size ?? 0, readText: () => result.text() };
  },
};
