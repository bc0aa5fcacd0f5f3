// Generates the app's API types and one Gin interface per tag from server/openapi.yaml.
import { execFile } from 'node:child_process';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import openapiTS, { astToString, COMMENT_HEADER } from 'openapi-typescript';
import { parse } from 'yaml';

const SERVER_DIRECTORY = path.resolve('server');
const CONTRACT_PATH = path.join(SERVER_DIRECTORY, 'openapi.yaml');
const APP_TYPES_PATH = path.resolve('src/api/schema.gen.ts');

interface Contract {
  paths: Record<string, Record<string, { tags?: string[] }>>;
}

function listTags(contract: Contract): string[] {
  const operations = Object.values(contract.paths).flatMap((item) => Object.values(item));
  return [...new Set(operations.flatMap((operation) => operation.tags ?? []))];
}

async function generateAppTypes(contractText: string): Promise<void> {
  await writeFile(APP_TYPES_PATH, COMMENT_HEADER + astToString(await openapiTS(contractText)));
}

async function generateGinInterface(tag: string): Promise<void> {
  const packageDirectory = path.join(SERVER_DIRECTORY, 'internal', tag);
  await mkdir(packageDirectory, { recursive: true });
  const options = ['-config', 'oapi-codegen.yaml', '-package', tag, '-include-tags', tag];
  const output = ['-o', path.join(packageDirectory, 'api.gen.go')];
  await promisify(execFile)('go', ['tool', 'oapi-codegen', ...options, ...output, CONTRACT_PATH], {
    cwd: SERVER_DIRECTORY,
  });
}

async function generateApi(): Promise<void> {
  const contractText = await readFile(CONTRACT_PATH, 'utf8');
  await generateAppTypes(contractText);
  for (const tag of listTags(parse(contractText) as Contract)) {
    await generateGinInterface(tag);
  }
}

generateApi().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
