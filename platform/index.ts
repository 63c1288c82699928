import type { PlatformServices } from "@/services";

import { clipboard } from "./clipboard";
import { clock } from "./clock";
import { deviceStatus } from "./deviceStatus";
import { files } from "./files";
import { haptics } from "./haptics";
import { keepAwake } from "./keepAwake";
import { getLiveUrl } from "./liveUrl";
import { fillRandomBytes } from "./randomBytes";
import { shareText } from "./shareText";
import { storage } from "./storage";
import { createWebSocketTransport } from "./webSocketTransport";

const liveUrl = getLiveUrl();

export const platformServices: PlatformServices = {
  fillRandomBytes,
  storage,
  clock,
  haptics,
  clipboard,
  files,
  shareText,
  deviceStatus,
  keepAwake,
  liveTransport: liveUrl === null ? null : createWebSocketTransport(liveUrl),
};
