import { registerApp } from "@/app/registerApp";
import { clipboard } from "@/platform/clipboard";
import { files } from "@/platform/files";
import { haptics } from "@/platform/haptics";
import { shareText } from "@/platform/shareText";

import { DEMO_DATA } from "./demoData";
import { createDemoTransport } from "./demoTransport";
import { createSampleStorage } from "./sampleStorage";
import { createMemoryStorage } from "./standIns/memoryStorage";
import { createStandInServices } from "./standIns/services";

const sampleValues = createSampleStorage(DEMO_DATA).then(({ values }) => values);

registerApp(
  createStandInServices({
    storage: createMemoryStorage(sampleValues),
    clipboard,
    files,
    haptics,
    shareText,
    liveTransport: createDemoTransport(),
  }),
);
