import { useMemo, useState } from "react";

import { Caption, Card, PrimaryButton, Row, ScreenScrollView } from "@/components";
import {
  BarChart,
  ChartLegend,
  ChartReadout,
  createChanceScale,
  getMaxExponent,
  ZoomButtons,
} from "@/components/charts";
import { describeCondition } from "@/core/conditions";
import type { Odds } from "@/core/odds";
import { formatPercent } from "@/core/oddsFormat";
import type { EventDefinition } from "@/domain/events";

import { GoalCard } from "./GoalCard";
import { useChanceSeries, type OddsByValue } from "../../hooks/useChanceSeries";
import { useWhatIfChart } from "../../hooks/useWhatIfChart";
import { TOO_LARGE_TITLE } from "../../logic/oddsText";
import type { WhatIfParameter } from "../../logic/whatIfParameters";
import { createChanceCounter, reachesGoal } from "../../logic/whatIfSearch";

const DEFAULT_GOAL_PERCENT = 90;

function createChart(values: readonly number[], oddsByValue: OddsByValue, goalPercent: number) {
  const countedOdds = values.flatMap((x) => oddsByValue.get(x) ?? []);
  const { scaleOdds, formatValue } = createChanceScale(getMaxExponent(countedOdds));
  const bars = values.map((x) => {
    const odds = oddsByValue.get(x);
    const value = odds ? scaleOdds(odds) : 0;
    return { x, value, accentValue: odds && reachesGoal(odds, goalPercent) ? value : 0 };
  });
  // A goal far above every bar would flatten the chart.
  const isGoalNear = countedOdds.some((odds) => reachesGoal(odds, Math.round(goalPercent / 2)));
  return { bars, formatValue, referenceValue: isGoalNear ? goalPercent / 100 : undefined };
}

function describeChance(odds: Odds | null | undefined): string {
  if (odds === undefined) return "Counting…";
  return odds === null ? TOO_LARGE_TITLE : formatPercent(odds);
}

interface ParameterChartProps {
  parameter: WhatIfParameter;
  onApply: (definition: EventDefinition) => void;
}

export function ParameterChart({ parameter, onApply }: ParameterChartProps) {
  const countChance = useMemo(() => createChanceCounter(parameter), [parameter]);
  const [goalPercent, setGoalPercent] = useState(DEFAULT_GOAL_PERCENT);
  const { values, selectedValue, selectValue, stepSelection, zoom } = useWhatIfChart(parameter);
  const oddsByValue = useChanceSeries(countChance, values);
  const { currentValue, domain, formatValue } = parameter;
  const definition = parameter.applyValue(selectedValue);
  const isUnchanged = selectedValue === currentValue;

  return (
    <>
      <ScreenScrollView>
        <GoalCard
          parameter={parameter}
          countChance={countChance}
          goalPercent={goalPercent}
          onChangeGoal={setGoalPercent}
          onShowValue={selectValue}
        />
        <Card gap="sm" padding="md">
          <BarChart
            label={`Exact chance by ${parameter.label}`}
            {...createChart(values, oddsByValue, goalPercent)}
            selectedIndex={values.indexOf(selectedValue)}
            onSelect={(index) => selectValue(values[index] ?? selectedValue)}
          />
          <Row justify="space-between">
            <ChartLegend
              items={[
                { label: `${goalPercent}% or more`, color: "accentMark", mark: "bar" },
                { label: "Less", color: "neutralMark", mark: "bar" },
              ]}
            />
            <ZoomButtons zoom={zoom} />
          </Row>
          {values.some((value) => oddsByValue.get(value) === null) && (
            <Caption>Some values are too large to count, and have no bar.</Caption>
          )}
        </Card>
        <ChartReadout
          itemName="value"
          title={`${formatValue(selectedValue)} · ${describeChance(oddsByValue.get(selectedValue))}`}
          details={[describeCondition(definition.condition)]}
          isFirst={selectedValue === domain.min}
          isLast={selectedValue === domain.max}
          onStep={stepSelection}
        />
      </ScreenScrollView>
      <PrimaryButton
        label="Apply to event"
        caption={
          isUnchanged
            ? "Pick another value first"
            : `${formatValue(currentValue)} becomes ${formatValue(selectedValue)}`
        }
        disabled={isUnchanged}
        onPress={() => onApply(definition)}
      />
    </>
  );
}
