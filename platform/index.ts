import type { PlatformServices } from "@/services";

import { clock } from "./clock";
import { haptics } from "./haptics";
import { fillRandomBytes } from "./randomBytes";
import { storage } from "./storage";

export const platformServices: PlatformServices = { fillRandomBytes, storage, clock, haptics };
