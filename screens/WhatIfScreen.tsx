import { Header, Screen } from "@/components";

import type { SimulateScreenProps } from "./routes";

export function WhatIfScreen({ navigation }: SimulateScreenProps<"WhatIf">) {
  return (
    <Screen>
      <Header overline="Pipwright" title="What if" onBack={navigation.goBack} />
    </Screen>
  );
}
