import { useEffect, useMemo, useState } from "react";

import { countOdds, isExactByDefault } from "@/core/counting";
import type { Odds } from "@/core/odds";
import { formatFraction, formatPercent } from "@/core/oddsFormat";
import { parseConditionDraft, parsePoolDraft, type EventDraft } from "@/domain/events";
import { useSettings } from "@/features/settings";
import { useServices, useTask, type TaskState } from "@/services";

const COUNTING_CAPTION = "Counting…";

/** A count that ends within this delay replaces the previous caption directly, without flicker. */
const COUNTING_CAPTION_DELAY_MS = 200;

function describeOdds(count: TaskState<Odds | null>): string {
  if (count.status !== "done") return count.status === "idle" ? "Simulated only" : COUNTING_CAPTION;
  if (count.result === null) return "Simulated only · too large to count";
  if (count.result.favourable === 0n) return "Exact 0% · Never succeeds";
  return `Exact ${formatPercent(count.result)} · ${formatFraction(count.result)} outcomes`;
}

/** Describes the exact chance of `draft`, and counts again when its pool or condition changes. */
export function useOddsCaption(draft: EventDraft): string {
  const { clock } = useServices();
  const shouldAlwaysCount = useSettings((state) => state.settings.shouldAlwaysCountExactly);
  const createTask = useMemo(() => {
    const pool = parsePoolDraft(draft.pool);
    const condition = parseConditionDraft(draft.condition);
    if (!pool || !condition) return null;
    const query = { pool, condition };
    return shouldAlwaysCount || isExactByDefault(query) ? () => countOdds(query) : null;
  }, [draft.pool, draft.condition, shouldAlwaysCount]);
  const count = useTask(createTask);
  const isCounting = count.status === "running";

  const latestCaption = describeOdds(count);
  const [caption, setCaption] = useState(latestCaption);
  if (!isCounting && caption !== latestCaption) setCaption(latestCaption);
  useEffect(() => {
    if (!isCounting) return;
    return clock.startTimer(() => setCaption(COUNTING_CAPTION), COUNTING_CAPTION_DELAY_MS);
  }, [clock, isCounting]);

  return caption;
}
