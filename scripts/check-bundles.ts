import { readdirSync, readFileSync, statSync } from "node:fs";
import { join } from "node:path";

const BUNDLE_DIRECTORY = "apps/mobile/dist/_expo/static/js";
const MAX_BUNDLE_BYTES = 10_000_000;
const DEV_MODULE_PATTERN = /apps\/mobile\/(dev|.*\/testing)\//;

function checkBundle(platform: string): void {
  const directory = join(BUNDLE_DIRECTORY, platform);
  const fileName = readdirSync(directory).find((name) => name.endsWith(".hbc"));
  if (!fileName) throw new Error(`directory=${directory} contains no Hermes bundle`);

  const bundlePath = join(directory, fileName);
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, "utf8"));
  if (!sources.some((source) => source.includes("apps/mobile/src/"))) {
    throw new Error(`The source map of platform=${platform} lists no module under apps/mobile/src`);
  }
  const devModules = sources.filter((source) => DEV_MODULE_PATTERN.test(source));
  if (devModules.length > 0)
    throw new Error(`platform=${platform} bundles dev modules: ${devModules.join(", ")}`);

  const { size } = statSync(bundlePath);
  if (size > MAX_BUNDLE_BYTES)
    throw new Error(`platform=${platform} size=${size} exceeds MAX_BUNDLE_BYTES=${MAX_BUNDLE_BYTES}`);
  console.log(`${platform}: ${(size / 1e6).toFixed(1)} MB, ${sources.length} modules, none from dev/`);
}

["ios", "android"].forEach(checkBundle);
