import { createScheduler } from "./scheduler";

function createHarness() {
  let time = 0;
  const timers = [];
  const scheduler = createScheduler({
    getTime: () => time,
    startTimer: (callback) => timers.push(callback),
  });
  function* createTask(durationMs) {
    for (let elapsedMs = 1; elapsedMs <= durationMs; elapsedMs++) {
      time++;
      yield elapsedMs;
    }
    return durationMs;
  }
  const runTick = () => timers.shift()();
  function runAllTicks() {
    while (timers.length > 0) runTick();
  }
  return { scheduler, createTask, runTick, runAllTicks };
}

test("a task pauses and reports progress every 8 ms", () => {
  const { scheduler, createTask, runAllTicks } = createHarness();
  const onProgress = jest.fn();
  scheduler.startTask(createTask(20), { onProgress, onComplete: jest.fn() });
  runAllTicks();
  expect(onProgress.mock.calls).toEqual([[8], [16]]);
});

test("a short task does not wait for an earlier long task", () => {
  const { scheduler, createTask, runAllTicks } = createHarness();
  const onComplete = jest.fn();
  scheduler.startTask(createTask(100), { onComplete });
  scheduler.startTask(createTask(2), { onComplete });
  runAllTicks();
  expect(onComplete.mock.calls).toEqual([[2], [100]]);
});

test("a cancelled task never completes", () => {
  const { scheduler, createTask, runTick, runAllTicks } = createHarness();
  const onComplete = jest.fn();
  const cancelTask = scheduler.startTask(createTask(20), { onComplete });
  runTick();
  cancelTask();
  runAllTicks();
  expect(onComplete).not.toHaveBeenCalled();
});
