// Checks the exported release bundles, by their source maps, for code that must not ship.
import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

const OUTPUT_DIRECTORY = "dist-bundles";
const PLATFORMS = ["android", "ios", "web"];

const outputFiles = readdirSync(OUTPUT_DIRECTORY, { recursive: true, encoding: "utf8" });

function listBundledSources(platform: string): string[] {
  return outputFiles
    .filter((file) => file.endsWith(".map") && file.split(path.sep).includes(platform))
    .map((file) => readFileSync(path.join(OUTPUT_DIRECTORY, file), "utf8"))
    .flatMap((text) => (JSON.parse(text) as { sources: string[] }).sources);
}

for (const platform of PLATFORMS) {
  const sources = listBundledSources(platform);
  assert(sources.includes("/app/App.tsx"), `The ${platform} source map lacks /app/App.tsx`);
  const developerSources = sources.filter((source) => /^\/(dev|test|bench|server)\//.test(source));
  assert.deepEqual(developerSources, []);
  const iconFonts = sources.filter((source) => /vector-icons.*\.ttf$/.test(source));
  assert.deepEqual(
    iconFonts.map((source) => path.basename(source)),
    ["Ionicons.ttf"],
  );
  console.log(`${platform}: ${sources.length} modules, no developer code, one icon font`);
}
