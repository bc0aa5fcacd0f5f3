// Generates the app's API types and one Gin interface per tag from server/openapi.yaml.
import { execFile } from 'node:child_process';
import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import openapiTS, { astToString, COMMENT_HEADER } from 'openapi-typescript';
import { parse, stringify } from 'yaml';

const SERVER_DIRECTORY = path.resolve('server');
const CONTRACT_PATH = path.join(SERVER_DIRECTORY, 'openapi.yaml');
const APP_TYPES_PATH = path.resolve('src/api/schema.gen.ts');

interface Contract {
  paths: Record<string, Record<string, { tags?: string[] }>>;
  components: { schemas: Record<string, unknown> };
}

async function mergeFragments(): Promise<void> {
  const directory = path.join(SERVER_DIRECTORY, 'openapi');
  const read = async (name: string): Promise<Contract> =>
    parse(await readFile(path.join(directory, name), 'utf8')) as Contract;
  const contract = await read('base.yaml');
  for (const name of (await readdir(directory)).filter((file) => file !== 'base.yaml').sort()) {
    const fragment: Partial<Contract> = await read(name);
    for (const [target, source] of [
      [contract.paths, fragment.paths ?? {}],
      [contract.components.schemas, fragment.components?.schemas ?? {}],
    ] as const) {
      const duplicate = Object.keys(source).find((key) => key in target);
      if (duplicate) throw new Error(`${name} redefines ${duplicate}`);
      Object.assign(target, source);
    }
  }
  await writeFile(CONTRACT_PATH, stringify(contract, { singleQuote: true, lineWidth: 100 }));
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
  await mergeFragments();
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
