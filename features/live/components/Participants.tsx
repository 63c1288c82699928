import { ScrollView, View } from "react-native";

import { Badge, Row } from "@/components";
import { useScreenSize } from "@/theme";

import { useLive } from "../hooks/useLive";
import { describeParticipant } from "../logic/sessionText";

/** The badges wrap, except on a short screen, where they scroll to leave the height to the dice. */
export function Participants() {
  const participants = useLive((state) => state.session.participants);
  const ownNickname = useLive((state) => state.session.nickname);
  const { isShort } = useScreenSize();
  const list = (
    <Row role="list" aria-label="Participants" gap="xs" wrap={!isShort}>
      {participants.map((participant) => (
        <View key={participant.nickname} role="listitem" style={{ flexShrink: 1 }}>
          <Badge
            label={describeParticipant(participant, ownNickname)}
            color={participant.isConnected ? "success" : "textSecondary"}
          />
        </View>
      ))}
    </Row>
  );
  return isShort ? (
    <ScrollView horizontal tabIndex={0} showsHorizontalScrollIndicator={false}>
      {list}
    </ScrollView>
  ) : (
    list
  );
}
