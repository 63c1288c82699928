import { createScheduler } from "@/core/scheduler";
import { ManualClock } from "@/dev/standIns/manualClock";
import { createSeededBytes } from "@/dev/standIns/seededBytes";
import { parseQuery } from "@/test/support/countQueries";

import { createSimulationStore } from "./simulationStore";

function createHarness() {
  const clock = new ManualClock();
  const services = {
    clock,
    scheduler: createScheduler(clock),
    fillRandomBytes: createSeededBytes(1),
  };
  const store = createSimulationStore(services, {
    ...parseQuery("2d6", "totalEq 7"),
    trials: 1000,
  });
  const statuses = [];
  store.subscribe(({ run }) => statuses.push(run.status));
  return { clock, statuses, ...store.getState() };
}

test("a cancelled run produces no result", () => {
  const { clock, statuses, startRun, cancelRun } = createHarness();
  startRun();
  cancelRun();
  clock.advanceTime(1000);
  expect(statuses).toEqual(["running", "cancelled"]);
});

test("starting a run again discards the earlier run", () => {
  const { clock, statuses, startRun } = createHarness();
  startRun();
  startRun();
  clock.advanceTime(1000);
  expect(statuses).toEqual(["running", "running", "done"]);
});
