// Fails when a file generated from server/openapi.yaml is stale.
import { execFileSync } from 'node:child_process';
import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';

function readGeneratedFiles(): Map<string, string> {
  const filePaths = ['src/api', 'server/internal'].flatMap((directory) =>
    readdirSync(directory, { recursive: true, encoding: 'utf8' })
      .filter((file) => /\.gen\.(ts|go)$/.test(file))
      .map((file) => path.join(directory, file)),
  );
  return new Map(filePaths.map((filePath) => [filePath, readFileSync(filePath, 'utf8')]));
}

const previousFiles = readGeneratedFiles();
execFileSync('npm', ['run', '--silent', 'generate'], { stdio: 'inherit' });
const stalePaths = [...readGeneratedFiles()]
  .filter(([filePath, text]) => previousFiles.get(filePath) !== text)
  .map(([filePath]) => filePath);

if (stalePaths.length > 0) {
  console.error(`These files were stale and have been regenerated:\n${stalePaths.join('\n')}`);
  process.exitCode = 1;
}
