import { Caption, NoticeCard } from "@/components";
import { createOdds, type Odds } from "@/core/odds";
import type { SimulationResult } from "@/core/simulation";

import { AttemptExplorer } from "./AttemptExplorer";
import { describeEstimate, describeUnseenAttempts } from "../../logic/estimateText";

interface FirstSuccessViewProps {
  exactOdds: Odds | undefined;
  simulation: SimulationResult | undefined;
}

export function FirstSuccessView({ exactOdds, simulation }: FirstSuccessViewProps) {
  if (exactOdds) {
    return exactOdds.favourable ? (
      <AttemptExplorer odds={exactOdds} />
    ) : (
      <NoticeCard
        title="Never succeeds"
        message="No roll of these dice meets the condition, however often you try."
      />
    );
  }
  if (!simulation) {
    return <NoticeCard title="No result yet" message="Let a run complete, or count exactly." />;
  }

  const { hitCount, trialCount } = simulation;
  if (hitCount === 0 || hitCount === trialCount) {
    const attempts = hitCount === 0 ? describeUnseenAttempts(trialCount) : "about 1";
    return (
      <NoticeCard
        title={`Expected attempts: ${attempts}`}
        message={`${describeEstimate(simulation).detail}.`}
      />
    );
  }
  return (
    <>
      <Caption color="simulated" align="center">
        Estimated from the simulated chance
      </Caption>
      <AttemptExplorer odds={createOdds(hitCount, trialCount)} />
    </>
  );
}
