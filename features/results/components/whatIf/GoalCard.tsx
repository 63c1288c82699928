import { useCallback } from "react";

import { Button, Card, Column, Label, Row, SegmentedControl, Text } from "@/components";
import { formatRange } from "@/core/integerRange";
import { useTask } from "@/services";
import { MIN_TOUCH_SIZE } from "@/theme";

import { TOO_LARGE_TITLE } from "../../logic/oddsText";
import type { WhatIfParameter } from "../../logic/whatIfParameters";
import { findGoalCrossing, type CountChance, type GoalAnswer } from "../../logic/whatIfSearch";

const GOAL_OPTIONS = [25, 50, 75, 90, 99].map((value) => ({ value, label: `${value}%` }));

function describeAnswer(
  answer: GoalAnswer | undefined,
  { domain, formatValue }: WhatIfParameter,
): string {
  switch (answer?.kind) {
    case undefined:
      return "Counting…";
    case "from":
      return `${formatValue(answer.value)} at least`;
    case "upTo":
      return `${formatValue(answer.value)} at most`;
    case "always":
      return `Any value in ${formatRange(domain)}`;
    case "never":
      return `Out of reach. Best near ${formatValue(answer.value)}`;
    case "tooLarge":
      return TOO_LARGE_TITLE;
  }
}

interface GoalCardProps {
  parameter: WhatIfParameter;
  countChance: CountChance;
  goalPercent: number;
  onChangeGoal: (goalPercent: number) => void;
  onShowValue: (value: number) => void;
}

/** Answers which value it takes to reach a chosen chance. */
export function GoalCard({
  parameter,
  countChance,
  goalPercent,
  onChangeGoal,
  onShowValue,
}: GoalCardProps) {
  const { domain } = parameter;
  const answer = useTask(
    useCallback(
      () => findGoalCrossing(countChance, domain, goalPercent),
      [countChance, domain, goalPercent],
    ),
  ).result;
  const isReached = answer?.kind === "from" || answer?.kind === "upTo";
  const value = answer && "value" in answer ? answer.value : null;
  return (
    <Card gap="md" padding="md">
      <Row style={{ minHeight: MIN_TOUCH_SIZE }}>
        <Column fill accessible aria-live="polite">
          <Label>For a {goalPercent}% chance</Label>
          <Text
            variant={isReached ? "figureSmall" : "bodyStrong"}
            color={isReached ? "accent" : "text"}
          >
            {describeAnswer(answer, parameter)}
          </Text>
        </Column>
        {value !== null && <Button label="Show" onPress={() => onShowValue(value)} />}
      </Row>
      <SegmentedControl
        label="Goal"
        options={GOAL_OPTIONS}
        value={goalPercent}
        onChange={onChangeGoal}
      />
    </Card>
  );
}
