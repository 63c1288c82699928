import { EXAMPLE_EVENTS } from "@/domain/events";

import type { SampleData } from "./sampleStorage";

export const DEMO_DATA: SampleData = {
  boards: [
    { name: "Archer volley", pool: [{ sides: 6, count: 40 }], rollCount: 12 },
    { name: "Five dice night", pool: [{ sides: 6, count: 5 }], rollCount: 180 },
    {
      name: "Paladin smite",
      pool: [
        { sides: 4, count: 1 },
        { sides: 6, count: 2 },
        { sides: 8, count: 3 },
        { sides: 12, count: 1 },
        { sides: 20, count: 1 },
      ],
      rollCount: 24,
    },
  ],
  events: EXAMPLE_EVENTS,
};
