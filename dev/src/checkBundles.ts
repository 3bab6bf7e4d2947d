import { glob, readFile, stat } from 'node:fs/promises';

// Checks the output of `expo export --source-maps` in apps/mobile/dist.

const MAX_BYTECODE_BYTES = 8_000_000;
const DEVELOPMENT_MODULE_PATTERN =
  /^\/?(dev|e2e|benchmarks|packages\/testing|apps\/server|apps\/mobile\/test)\/|\.test\.tsx?$/;

async function checkBundle(platform: string): Promise<void> {
  const [bundlePath] = await Array.fromAsync(glob(`apps/mobile/dist/_expo/static/js/${platform}/*.hbc`));
  if (!bundlePath) throw new Error(`no Hermes bundle was exported for platform ${platform}`);

  const { sources } = JSON.parse(await readFile(`${bundlePath}.map`, 'utf8')) as { sources: string[] };
  if (!sources.includes('/apps/mobile/index.tsx'))
    throw new Error(`the sources of ${bundlePath} are not relative to the repository root`);
  const developmentModules = sources.filter((source) => DEVELOPMENT_MODULE_PATTERN.test(source));
  if (developmentModules.length > 0)
    throw new Error(`${bundlePath} contains ${developmentModules.join(', ')}`);

  const { size } = await stat(bundlePath);
  if (size > MAX_BYTECODE_BYTES)
    throw new Error(`${bundlePath} has ${size} bytes; the limit is ${MAX_BYTECODE_BYTES}`);
  console.log(
    `${platform}: ${(size / 1e6).toFixed(2)} MB of bytecode from ${sources.length} modules, none for development`,
  );
}

await checkBundle('ios');
await checkBundle('android');
