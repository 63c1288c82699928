import { spawnSync } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

const directory = mkdtempSync(join(tmpdir(), "pipwright-odds-"));
afterAll(() => rmSync(directory, { recursive: true }));

function writeEventFile(name, pool, condition) {
  const path = join(directory, `${name}.txt`);
  writeFileSync(path, `name: ${name}\npool: ${pool}\ncondition: ${condition}\ntrials: 1,000\n`);
  return path;
}

function runCommand(...commandArguments) {
  const nodeArguments = ["--import", "tsx", "dev/odds.ts", ...commandArguments];
  const { status, stdout, stderr } = spawnSync(process.execPath, nodeArguments, {
    encoding: "utf8",
  });
  return { status, stderr, reports: stdout.split("\n").slice(0, -1).map(JSON.parse) };
}

test("prints the exported form and unreduced counts, also past 2,000,000 outcomes", () => {
  const { status, reports } = runCommand(writeEventFile("Two", "3×D100, d3", "CONTAINSFACE 2"));
  expect(status).toBe(0);
  expect(reports).toEqual([
    {
      name: "Two",
      pool: "1d3 3d100",
      condition: "containsFace 2",
      trials: 1000,
      favourable: "1059402",
      outcomes: "3000000",
    },
  ]);
});

test("--run adds the simulation, also where the count exceeds the budget", () => {
  const path = writeEventFile("Large", "200d100", "highestGte 100 7500");
  expect(runCommand("--run", path).reports).toMatchObject([
    {
      favourable: null,
      outcomes: String(100n ** 200n),
      hits: expect.any(Number),
      exactMs: expect.any(Number),
      simulatedMs: expect.any(Number),
    },
  ]);
});

test("bad and missing files print errors and exit with 1, and later files are still counted", () => {
  const paths = [
    writeEventFile("Bad", "2d5", "allEqual"),
    join(directory, "missing.txt"),
    writeEventFile("Seven", "2d6", "totalEq 7"),
  ];
  expect(runCommand(...paths)).toMatchObject({
    status: 1,
    reports: [{ errors: [{ line: 2 }] }, { errors: [{ line: null }] }, { favourable: "6" }],
  });
});

test("prints the usage without files", () => {
  expect(runCommand()).toMatchObject({ status: 2, stderr: expect.stringContaining("Usage") });
});
