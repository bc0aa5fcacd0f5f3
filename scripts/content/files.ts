import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import type { z } from 'zod';

export function computeHash(...parts: (string | Uint8Array)[]): string {
  const hash = createHash('sha256');
  for (const part of parts) hash.update(part);
  return hash.digest('hex');
}

/** Replaces `filePath` atomically. An unchanged file is not touched, so Metro does not reload. */
export function writeFileIfChanged(filePath: string, data: string | Uint8Array): void {
  const bytes = Buffer.from(data);
  if (existsSync(filePath) && readFileSync(filePath).equals(bytes)) return;
  mkdirSync(path.dirname(filePath), { recursive: true });
  const temporaryPath = `${filePath}.${process.pid}.tmp`;
  writeFileSync(temporaryPath, bytes);
  renameSync(temporaryPath, filePath);
}

export function readJsonFile<Value>(filePath: string, schema: z.ZodType<Value>): Value {
  return schema.parse(JSON.parse(readFileSync(filePath, 'utf8')));
}

export function readJsonLinesFile<Value>(filePath: string, schema: z.ZodType<Value>): Value[] {
  return readFileSync(filePath, 'utf8')
    .split('\n')
    .filter((line) => line !== '')
    .map((line) => schema.parse(JSON.parse(line)));
}

export function loadDefaultExport<Value>(modulePath: string): Value {
  const loadedModule: { default: Value } = createRequire(__filename)(modulePath);
  return loadedModule.default;
}
