import { registerApp } from "@/app/registerApp";
import { clipboard } from "@/platform/clipboard";
import { files } from "@/platform/files";
import { haptics } from "@/platform/haptics";

import { DEMO_DATA } from "./demoData";
import { createSampleStorage } from "./sampleStorage";
import { createMemoryStorage } from "./standIns/memoryStorage";
import { createStandInServices } from "./standIns/services";

const sampleValues = createSampleStorage(DEMO_DATA).then(({ values }) => values);

registerApp(
  createStandInServices({ storage: createMemoryStorage(sampleValues), clipboard, files, haptics }),
);
