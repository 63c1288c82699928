import { useCallback, useState } from "react";

import { Caption, Chip, ChipGroup, Column, LoadingCard, NoticeCard, Row } from "@/components";
import type { Condition } from "@/core/conditions";
import { MAX_ENUMERATED_OUTCOMES } from "@/core/counting";
import type { CumulativeCounts } from "@/core/cumulativeCounts";
import { countOutcomes, type Pool } from "@/core/dice";
import { formatInteger, formatQuantity } from "@/core/format";
import type { IntegerRange } from "@/core/integerRange";
import { formatCount } from "@/core/oddsFormat";
import {
  createCombinationList,
  createOrderedList,
  type OutcomeList,
  type OutcomeQuery,
} from "@/core/outcomes";
import { useTask } from "@/services";

import { OutcomePages, PAGE_HEIGHT } from "./OutcomePages";
import { describeTotals } from "../../logic/totalsChart";

const VERDICT_OPTIONS = [
  { value: "all", label: "All" },
  { value: "succeeds", label: "Succeeds" },
  { value: "fails", label: "Fails" },
] as const;

interface OutcomesViewProps {
  pool: Pool;
  condition: Condition;
  outcomeCounts: CumulativeCounts;
  /** The bar that is selected in the chart of totals. */
  selectedTotals: IntegerRange;
}

export function OutcomesView(props: OutcomesViewProps) {
  const outcomeCount = countOutcomes(props.pool);
  if (outcomeCount <= BigInt(MAX_ENUMERATED_OUTCOMES)) return <FilteredOutcomes {...props} />;
  return (
    <NoticeCard
      title="Too many outcomes to list"
      message={`These dice have ${formatCount(outcomeCount)} outcomes, and a list holds ${formatInteger(MAX_ENUMERATED_OUTCOMES)} at most. Totals and Grid still cover them all.`}
    />
  );
}

function FilteredOutcomes({ pool, condition, outcomeCounts, selectedTotals }: OutcomesViewProps) {
  const [verdict, setVerdict] = useState<OutcomeQuery["verdict"]>("all");
  const [isTotalFiltered, setIsTotalFiltered] = useState(false);
  const [isAnyOrder, setIsAnyOrder] = useState(false);
  const totals = isTotalFiltered ? selectedTotals : null;
  const createList = isAnyOrder ? createCombinationList : createOrderedList;
  const list = useTask(
    useCallback(
      () => createList({ pool, condition, verdict, totals }),
      [createList, pool, condition, verdict, totals],
    ),
  ).result;

  return (
    <>
      <Row wrap>
        <ChipGroup label="Show" options={VERDICT_OPTIONS} value={verdict} onChange={setVerdict} />
        <Chip
          role="switch"
          label="Any order"
          isSelected={isAnyOrder}
          onPress={() => setIsAnyOrder(!isAnyOrder)}
        />

        <Chip
          role="switch"
          label={`${describeTotals(selectedTotals)} only`}
          accessibilityHint="The total that is selected under Totals"
          isSelected={isTotalFiltered}
          onPress={() => setIsTotalFiltered(!isTotalFiltered)}
        />
        <Column aria-live="polite" style={{ flexGrow: 1 }}>
          <Caption align="right">{list ? describeList(list, isAnyOrder) : "Counting…"}</Caption>
        </Column>
      </Row>
      {!list && <LoadingCard minHeight={PAGE_HEIGHT} />}
      {list?.rowCount === 0 && (
        <NoticeCard title="No outcomes" message="Nothing matches these filters." />
      )}
      {list && list.rowCount > 0 && (
        <OutcomePages
          pool={pool}
          list={list}
          isAnyOrder={isAnyOrder}
          outcomeCounts={outcomeCounts}
        />
      )}
    </>
  );
}

function describeList({ rowCount, outcomeCount }: OutcomeList, isAnyOrder: boolean): string {
  const outcomes = formatQuantity(outcomeCount, "outcome");
  return isAnyOrder ? `${formatQuantity(rowCount, "combination")} · ${outcomes}` : outcomes;
}
