import { useState } from "react";

import { Badge, Caption, Icon, Row, Text } from "@/components";
import { countOdds, type CountQuery } from "@/core/counting";
import { formatFraction, formatPercent } from "@/core/oddsFormat";
import { getDice, type Board } from "@/domain/boards";
import { useEvent } from "@/features/events";
import { useTask } from "@/services";

import { TOO_LARGE_TITLE } from "../../logic/oddsText";
import { createNextRollQuery, testBoardDice } from "../../logic/pinnedQuery";

/** A longer fraction does not fit on the line. */
const MAX_FRACTION_LENGTH = 14;

/** Whether a board meets its pinned event now, and its chance on the next Roll all. */
export function PinnedOdds({ board }: { board: Board }) {
  const event = useEvent(board.pinnedEventId);
  const dice = getDice(board);
  if (!event || dice.length === 0) return null;
  const isMet = testBoardDice(dice, event.condition);
  const query = createNextRollQuery(dice, event.condition);
  return (
    <Row accessible wrap justify="space-between" testID="pinned-odds" style={{ rowGap: 0 }}>
      <Row gap="xs" style={{ flexShrink: 1 }}>
        <Icon name="flask" size={14} color="accent" />
        <Text variant="captionStrong" numberOfLines={1} style={{ flexShrink: 1 }}>
          {event.name}
        </Text>
        {isMet !== null && (
          <Badge label={isMet ? "Met" : "Not met"} color={isMet ? "success" : "textSecondary"} />
        )}
      </Row>
      {/* Keyed by value, so that a roll does not start the count again. */}
      {query.pool.length > 0 && <NextRollChance key={JSON.stringify(query)} query={query} />}
    </Row>
  );
}

function NextRollChance({ query }: { query: CountQuery }) {
  const [createTask] = useState(() => () => countOdds(query));
  const odds = useTask(createTask).result;
  if (!odds) return <Caption>{odds === null ? TOO_LARGE_TITLE : "Next roll…"}</Caption>;
  const fraction = formatFraction(odds);
  return (
    <Caption>
      Next roll{" "}
      <Text variant="captionStrong" color="accent">
        {formatPercent(odds)}
      </Text>
      {fraction.length <= MAX_FRACTION_LENGTH && ` · ${fraction}`}
    </Caption>
  );
}
