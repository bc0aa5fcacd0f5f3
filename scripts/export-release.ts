// Exports the production entry for iOS and Android, and checks each bundle's content and size.
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'output/release';
const MAX_BUNDLE_BYTES = 15_000_000;
const DEV_SOURCE_PATTERN = /^\/?(dev|e2e|src(\/.+)?\/testing)\//;

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string }>;
}

function readJsonFile<Value>(filePath: string): Value {
  return JSON.parse(readFileSync(filePath, 'utf8')) as Value;
}

function checkBundle(platform: string, bundlePath: string): void {
  const { sources } = readJsonFile<{ sources: string[] }>(`${bundlePath}.map`);
  if (!sources.includes('/src/app/app.tsx'))
    throw new Error(`${bundlePath}.map does not list /src/app/app.tsx`);

  const devSources = sources.filter((source) => DEV_SOURCE_PATTERN.test(source));
  if (devSources.length > 0)
    throw new Error(`The ${platform} bundle holds ${devSources.join(', ')}`);
  if (readFileSync(bundlePath).includes('@runup.test'))
    throw new Error(`The ${platform} bundle holds a test login`);

  const { size } = statSync(bundlePath);
  if (size > MAX_BUNDLE_BYTES)
    throw new Error(`The ${platform} bundle is ${size} bytes; the limit is ${MAX_BUNDLE_BYTES}`);
  console.log(
    `${platform}: ${(size / 1e6).toFixed(1)} MB, ${sources.length} modules, none from dev/`,
  );
}

if (!process.env.EXPO_PUBLIC_API_URL)
  throw new Error('Set EXPO_PUBLIC_API_URL to the address of the server');

// The Hermes compiler has no Linux Arm build.
const bytecodeFlags =
  process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
execFileSync(
  'expo',
  [
    'export',
    '--platform',
    'ios',
    '--platform',
    'android',
    '--source-maps',
    '--output-dir',
    OUTPUT_DIRECTORY,
    ...bytecodeFlags,
  ],
  { stdio: 'inherit' },
);

const { fileMetadata } = readJsonFile<ExportMetadata>(path.join(OUTPUT_DIRECTORY, 'metadata.json'));
for (const [platform, { bundle }] of Object.entries(fileMetadata))
  checkBundle(platform, path.join(OUTPUT_DIRECTORY, bundle));
