import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { parse as parseYaml, YAMLParseError } from 'yaml';
import type { z } from 'zod';

import { computeHash, writeFileIfChanged } from './files';
import { Outputs } from './outputs';

export interface ContentError {
  file: string;
  message: string;
}

export interface ContentFile<Value> {
  /** The file name without its extension. */
  id: string;
  /** Relative to the repository root. */
  file: string;
  value: Value;
}

/** The default export of each file in `steps/`. */
export interface ContentStep {
  /** Reads, validates and writes. Both `content:build` and `content:check` run it. */
  compile?(context: ContentContext): void | Promise<void>;
  /** Slow validations and statistics. Only `content:check` runs it. */
  check?(context: ContentContext): void;
  /** For a step that reads what the other steps cited. */
  runsLast?: boolean;
}

export interface ContextOptions {
  rootDirectory: string;
  referenceDirectory: string;
  isDryRun: boolean;
}

export class ContentContext {
  readonly rootDirectory: string;
  /** Undefined when there is no FAA data. */
  readonly referenceDirectory: string | undefined;
  readonly outputs: Outputs;
  readonly errors: ContentError[] = [];
  /** Statistics that `content:check` prints. */
  readonly reportLines: string[] = [];

  constructor({ rootDirectory, referenceDirectory, isDryRun }: ContextOptions) {
    this.rootDirectory = rootDirectory;
    this.referenceDirectory = existsSync(referenceDirectory) ? referenceDirectory : undefined;
    this.outputs = new Outputs(path.join(rootDirectory, 'generated'), isDryRun);
  }

  reportError(file: string, message: string): void {
    this.errors.push({ file, message });
  }

  /** The absolute path of a reference file or directory, or undefined when it is absent. */
  findReferenceFile(relativePath: string): string | undefined {
    if (!this.referenceDirectory) return undefined;
    const filePath = path.join(this.referenceDirectory, relativePath);
    return existsSync(filePath) ? filePath : undefined;
  }

  /** Sorted, recursive, and relative to the repository root, as `directory` is. */
  listFiles(directory: string, extension: string): string[] {
    const absoluteDirectory = path.join(this.rootDirectory, directory);
    if (!existsSync(absoluteDirectory)) return [];
    return readdirSync(absoluteDirectory, { recursive: true, encoding: 'utf8' })
      .filter((name) => name.endsWith(extension))
      .map((name) => path.posix.join(directory, ...name.split(path.sep)))
      .sort();
  }

  /** Reports each schema violation against `file` and returns undefined if there is one. */
  validateValue<Value>(file: string, value: unknown, schema: z.ZodType<Value>): Value | undefined {
    const result = schema.safeParse(value);
    for (const issue of result.error?.issues ?? []) {
      this.reportError(file, `${issue.path.join('.')}: ${issue.message}`);
    }
    return result.data;
  }

  readYamlFile<Value>(file: string, schema: z.ZodType<Value>): Value | undefined {
    try {
      return this.validateValue(file, this.parseYamlFile(file), schema);
    } catch (error) {
      if (!(error instanceof YAMLParseError)) throw error;
      this.reportError(file, error.message);
      return undefined;
    }
  }

  /** The valid YAML files under `directory`. Invalid ones are reported and left out. */
  readYamlDirectory<Value>(directory: string, schema: z.ZodType<Value>): ContentFile<Value>[] {
    return this.listFiles(directory, '.yaml').flatMap((file) => {
      const value = this.readYamlFile(file, schema);
      return value === undefined ? [] : [{ id: path.basename(file, '.yaml'), file, value }];
    });
  }

  // YAML parsing dominates a rebuild, so each result is cached as JSON under the text's hash.
  private parseYamlFile(file: string): unknown {
    const text = readFileSync(path.join(this.rootDirectory, file), 'utf8');
    const cachePath = path.join(this.outputs.directory, 'cache/yaml', computeHash(text));
    if (existsSync(cachePath)) return JSON.parse(readFileSync(cachePath, 'utf8'));
    const value: unknown = parseYaml(text);
    writeFileIfChanged(cachePath, JSON.stringify(value));
    return value;
  }
}

/** Wraps `load` so that steps share one result, and its errors are reported once. */
export function memoizeByContext<Value extends object>(
  load: (context: ContentContext) => Value,
): (context: ContentContext) => Value {
  const values = new WeakMap<ContentContext, Value>();
  return (context) => {
    const value = values.get(context) ?? load(context);
    values.set(context, value);
    return value;
  };
}
