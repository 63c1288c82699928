import * as z from "zod/mini";

import type { Settings } from "@/domain/settings";

import type { DocumentCodec } from "./collectionSync";

const settingsSchema = z.object({
  theme: z.enum(["dark", "light", "system"]),
  motion: z.enum(["system", "reduced", "full"]),
  isHapticsEnabled: z.boolean(),
  shouldAlwaysCountExactly: z.boolean(),
});

export const settingsCodec: DocumentCodec<Settings> = {
  collection: "settings",
  encodeDocument: (settings) => settings,
  decodeDocument: (data) => settingsSchema.parse(data),
};
