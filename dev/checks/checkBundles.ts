// Checks the output of `npm run export`: the size of each bundle, and that it holds no dev module.
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const MAX_BUNDLE_BYTES = 5_500_000;
const NON_PRODUCTION_SOURCE_PATTERN = /^\/?(dev|e2e|benchmarks|server)\/|^\/?src\/.*\.test\.tsx?$/;
const PRODUCTION_SOURCE_PATTERN = /^\/?src\/AppRoot\.tsx$/;

function findBundleProblems(platform: string): string[] {
  const directory = path.join('dist/_expo/static/js', platform);
  const fileName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  if (fileName === undefined) return [`${directory} has no .hbc file`];

  const bundlePath = path.join(directory, fileName);
  const { size } = statSync(bundlePath);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB, ${sources.length} modules`);

  const problems = sources
    .filter((source) => NON_PRODUCTION_SOURCE_PATTERN.test(source))
    .map((source) => `${platform} bundle contains ${source}`);
  if (!sources.some((source) => PRODUCTION_SOURCE_PATTERN.test(source))) {
    problems.push(`${platform} source map has no path relative to the repository root`);
  }
  if (size > MAX_BUNDLE_BYTES) {
    problems.push(`${platform} bundle must be <= ${MAX_BUNDLE_BYTES} bytes, is ${size}`);
  }
  return problems;
}

for (const problem of ['android', 'ios'].flatMap(findBundleProblems)) {
  console.error(problem);
  process.exitCode = 1;
}
