import { glob, readFile, stat } from 'node:fs/promises';
import { z } from 'zod';

const PLATFORMS = ['ios', 'android'];
const MAX_BYTECODE_BYTES = 7_000_000;

/** Source paths are relative to the workspace root. */
const DEVELOPMENT_MODULE_PATTERN = /^\/?(dev|test|bench)\/|node_modules\/react-native-web\//;
const APP_ENTRY_PATTERN = /^\/?apps\/mobile\/index\.ts$/;

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

async function findBundleProblems(exportDirectory: string, platform: string): Promise<string[]> {
  const [bundlePath] = await Array.fromAsync(glob(`${exportDirectory}/_expo/static/js/${platform}/*.hbc`));
  if (!bundlePath) return [`${exportDirectory} has no ${platform} bytecode`];

  const { size } = await stat(bundlePath);
  const { sources } = sourceMapSchema.parse(JSON.parse(await readFile(`${bundlePath}.map`, 'utf8')));
  console.log(`${platform}: ${size} bytes of bytecode from ${sources.length} modules`);

  const problems = sources
    .filter((source) => DEVELOPMENT_MODULE_PATTERN.test(source))
    .map((source) => `${platform} bundle contains ${source}`);
  // If the format of the paths changed, the pattern above would match nothing and pass.
  if (!sources.some((source) => APP_ENTRY_PATTERN.test(source)))
    problems.push(`${platform} source map lacks apps/mobile/index.ts`);
  if (size > MAX_BYTECODE_BYTES)
    problems.push(`${platform} bytecode has ${size} bytes; the limit is ${MAX_BYTECODE_BYTES}`);
  return problems;
}

// Usage: node scripts/check-phone-bundles.ts EXPORT_DIRECTORY, after `expo export --source-maps`.
for (const platform of PLATFORMS) {
  for (const problem of await findBundleProblems(process.argv[2] ?? 'apps/mobile/dist', platform)) {
    console.error(problem);
    process.exitCode = 1;
  }
}
