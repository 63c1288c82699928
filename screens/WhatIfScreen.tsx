import { Header, Screen } from "@/components";
import { useEvent } from "@/features/events";
import { WhatIfExplorer } from "@/features/results";

import { NotFoundScreen } from "./NotFoundScreen";
import type { SimulateScreenProps } from "./routes";

export function WhatIfScreen({ navigation, route }: SimulateScreenProps<"WhatIf">) {
  const { eventId } = route.params;
  const event = useEvent(eventId);
  if (!event) return <NotFoundScreen subject="event" onBack={navigation.goBack} />;
  return (
    <Screen>
      <Header overline={event.name} title="What if" onBack={navigation.goBack} />
      <WhatIfExplorer event={event} onApplied={() => navigation.popTo("Results", { eventId })} />
    </Screen>
  );
}
