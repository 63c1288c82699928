export { EventHeader } from "./components/EventHeader";
export { EventResults } from "./components/EventResults";
export { PinEventSheet } from "./components/pinned/PinEventSheet";
export { PinnedOdds } from "./components/pinned/PinnedOdds";
export { WhatIfExplorer } from "./components/whatIf/WhatIfExplorer";
