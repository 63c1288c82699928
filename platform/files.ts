import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import type { Files } from "@/services/files";

const MIME_TYPE = "text/plain";

export const files: Files = {
  async saveFile({ name, text }) {
    const directory = await Directory.pickDirectoryAsync();
    directory.createFile(name, MIME_TYPE).write(text);
    return true;
  },

  async shareFile({ name, text }) {
    const file = new File(Paths.cache, name);
    file.write(text);
    await shareAsync(file.uri, { mimeType: MIME_TYPE, UTI: "public.plain-text" });
  },

  async pickFile() {
    const { canceled, result } = await File.pickFileAsync();
    return canceled ? null : { sizeBytes: result.size, readText: () => result.text() };
  },
};
