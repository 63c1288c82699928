import type { PlatformServices } from "@/services";

import { clipboard } from "./clipboard";
import { clock } from "./clock";
import { files } from "./files";
import { haptics } from "./haptics";
import { fillRandomBytes } from "./randomBytes";
import { storage } from "./storage";

export const platformServices: PlatformServices = {
  fillRandomBytes,
  storage,
  clock,
  haptics,
  clipboard,
  files,
};
