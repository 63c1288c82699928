import { runTaskSync } from "@/core/scheduler";

import { createDayRows } from "./dayRows";

/** Returns each heading as "<day of month>: <entry count>", and each entry as its index. */
function summarizeRows(...localTimes) {
  const entries = localTimes.map((time) => ({ at: Date.parse(time) }));
  return runTaskSync(createDayRows(entries)).map((row) =>
    row.type === "entry"
      ? row.entryIndex
      : `${new Date(row.startTime).getDate()}: ${row.entryCount}`,
  );
}

test("entries are listed newest first, and split at local midnight", () => {
  const rows = summarizeRows("2027-03-09T08:00", "2027-03-09T23:59:59.999", "2027-03-10T00:00");
  expect(rows).toEqual(["10: 1", 2, "9: 2", 1, 0]);
});

test("entries keep their order if the clock was set back", () => {
  expect(summarizeRows("2027-03-10T08:00", "2027-03-09T08:00")).toEqual(["9: 1", 1, "10: 1", 0]);
});
