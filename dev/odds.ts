// Prints the exact odds of event files, one JSON line a file. With --run it also simulates them.
import { randomFillSync } from "node:crypto";
import { readFileSync, statSync } from "node:fs";
import { parseArgs } from "node:util";

import { countOdds } from "@/core/counting";
import { countOutcomes } from "@/core/dice";
import { runTaskSync, type Task } from "@/core/scheduler";
import { simulateEvent } from "@/core/simulation";
import {
  formatConditionText,
  formatPoolText,
  getSizeError,
  parseEventText,
  type EventDefinition,
  type ParsedEventText,
} from "@/domain/events";

const USAGE_EXIT_CODE = 2;

function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

function parseCommandLine(): { paths: string[]; shouldSimulate: boolean } {
  try {
    const options = { run: { type: "boolean", default: false } } as const;
    const { positionals, values } = parseArgs({ options, allowPositionals: true });
    if (positionals.length > 0) return { paths: positionals, shouldSimulate: values.run };
  } catch (error) {
    console.error(getErrorMessage(error));
  }
  console.error("Usage: npm run -s odds -- [--run] FILE...");
  return process.exit(USAGE_EXIT_CODE);
}

function readEventFile(path: string): ParsedEventText {
  try {
    const sizeError = getSizeError(statSync(path).size);
    if (sizeError) throw new RangeError(sizeError);
    return parseEventText(readFileSync(path, "utf8"));
  } catch (error) {
    return { event: null, errors: [{ line: null, message: getErrorMessage(error) }] };
  }
}

function runTimedTask<Result>(task: Task<Result, unknown>): { result: Result; ms: number } {
  const startTime = performance.now();
  const result = runTaskSync(task);
  return { result, ms: Number((performance.now() - startTime).toFixed(3)) };
}

function createReport(event: EventDefinition, shouldSimulate: boolean): object {
  const exact = runTimedTask(countOdds(event));
  const report = {
    name: event.name,
    pool: formatPoolText(event.pool),
    condition: formatConditionText(event.condition),
    trials: event.trials,
    favourable: exact.result && String(exact.result.favourable),
    outcomes: String(countOutcomes(event.pool)),
  };
  if (!shouldSimulate) return report;
  const simulated = runTimedTask(simulateEvent(event, randomFillSync));
  return {
    ...report,
    hits: simulated.result.hitCount,
    exactMs: exact.ms,
    simulatedMs: simulated.ms,
  };
}

const { paths, shouldSimulate } = parseCommandLine();
for (const path of paths) {
  const { event, errors } = readEventFile(path);
  if (event === null) process.exitCode = 1;
  console.log(JSON.stringify(event ? createReport(event, shouldSimulate) : { errors }));
}
