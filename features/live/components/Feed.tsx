import { FlashList } from "@shopify/flash-list";
import dayjs from "dayjs";
import { StyleSheet } from "react-native";

import { Caption, Card, Column, Row, Text } from "@/components";
import { DiceRow } from "@/components/dice";
import { formatInteger } from "@/core/format";
import type { FeedEntry } from "@/domain/live";
import { SPACING, useScreenSize } from "@/theme";

import { useLive } from "../hooks/useLive";

export function Feed() {
  const feed = useLive((state) => state.session.feed);
  if (feed.length === 0) {
    return (
      <Card fill gap="xs" justify="center" style={styles.card}>
        <Text variant="bodyStrong" align="center">
          Send the code to your friends
        </Text>
        <Caption align="center">Every roll will appear here.</Caption>
      </Card>
    );
  }
  return (
    <Card fill role="region" aria-label="Live feed" style={styles.card}>
      <FlashList
        data={feed}
        keyExtractor={(entry) => String(entry.seq)}
        renderItem={({ item }) => <FeedRow entry={item} />}
        contentContainerStyle={styles.content}
        tabIndex={0}
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </Card>
  );
}

function FeedRow({ entry: { nickname, title, thrownDice, total, at } }: { entry: FeedEntry }) {
  const { isNarrow } = useScreenSize();
  return (
    <Row accessible testID="feed-entry" align="flex-start" style={styles.row}>
      <Column fill gap="xxs">
        <Caption>
          <Text variant="captionStrong">{nickname}</Text> · {title}
        </Caption>
        <DiceRow dice={thrownDice} maxCount={isNarrow ? 6 : 8} />
      </Column>
      <Column align="flex-end" gap="xxs">
        <Caption>{dayjs(at).format("HH:mm:ss")}</Caption>
        {total !== null && <Text variant="figureSmall">{formatInteger(total)}</Text>}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: "hidden" },
  content: { paddingVertical: SPACING.xs },
  row: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs + SPACING.xxs },
});
