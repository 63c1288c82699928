import Constants from "expo-constants";

import { Caption, Card, Text } from "@/components";

export function AboutCard() {
  return (
    <Card gap="sm" padding="md">
      <Text variant="bodyStrong">About Pipwright {Constants.expoConfig?.version}</Text>
      <Caption>
        No ads, no accounts and no tracking. Your boards, rolls, events and settings stay on this
        device.
      </Caption>
      <Caption>
        Only a live session uses the network. It sends the shared board and your nickname to the
        other players, through a server that stores nothing.
      </Caption>
    </Card>
  );
}
