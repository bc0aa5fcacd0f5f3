import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { parse as parseYaml } from 'yaml';
import { z } from 'zod';

import { documentSchema } from '@/content/document-schema';

import { loadDefaultExport, writeFileIfChanged } from '../content/files';
import { ROOT_DIRECTORY } from '../content/paths';
import { downloadUrl } from './download';
import type { DataJob, DataSource, JobContext } from './job';

function printProgress(receivedBytes: number, totalBytes: number | undefined): void {
  if (!process.stdout.isTTY) return;
  const percent = totalBytes ? ` (${Math.floor((100 * receivedBytes) / totalBytes)}%)` : '';
  process.stdout.write(`  ${(receivedBytes / 1_000_000).toFixed(1)} MB${percent}\u001b[K\r`);
}

function createContext(): JobContext {
  const documentsText = readFileSync(path.join(ROOT_DIRECTORY, 'content/documents.yaml'), 'utf8');
  return {
    dataDirectory: path.resolve(ROOT_DIRECTORY, process.env.REFERENCE_DATA_DIR || 'data'),
    documents: z.array(documentSchema).parse(parseYaml(documentsText)),
    today: new Date().toISOString().slice(0, 10),
    download: (url) =>
      downloadUrl(url, { mirrorUrl: process.env.DATA_MIRROR_URL, onProgress: printProgress }),
  };
}

function listJobs(context: JobContext): DataJob[] {
  const sourcesDirectory = path.join(__dirname, 'sources');
  return readdirSync(sourcesDirectory)
    .filter((name) => name.endsWith('.ts') && !name.endsWith('.test.ts'))
    .sort()
    .flatMap((name) => loadDefaultExport<DataSource>(path.join(sourcesDirectory, name))(context));
}

async function runJob(
  { dataDirectory }: JobContext,
  job: DataJob,
  isRefresh: boolean,
): Promise<string> {
  if (!isRefresh && existsSync(path.join(dataDirectory, job.mainOutputPath)))
    return 'already present';
  const { [job.mainOutputPath]: mainOutput, ...otherOutputs } = await job.run();
  if (mainOutput === undefined) throw new Error(`the job did not produce ${job.mainOutputPath}`);
  for (const [outputPath, data] of Object.entries(otherOutputs)) {
    writeFileIfChanged(path.join(dataDirectory, outputPath), data);
  }
  writeFileIfChanged(path.join(dataDirectory, job.mainOutputPath), mainOutput);
  return 'downloaded';
}

async function fetchData(): Promise<void> {
  const { values, positionals: selectedNames } = parseArgs({
    options: { refresh: { type: 'boolean', default: false } },
    allowPositionals: true,
  });
  const context = createContext();
  const allJobs = listJobs(context);
  const jobNames = allJobs.map(({ name }) => name);
  const unknownName = selectedNames.find((name) => !jobNames.includes(name));
  if (unknownName) {
    console.error(`Unknown source "${unknownName}". The sources are: ${jobNames.join(' ')}`);
    process.exitCode = 1;
    return;
  }

  const jobs = allJobs.filter(
    ({ name }) => selectedNames.length === 0 || selectedNames.includes(name),
  );
  const failedNames: string[] = [];
  for (const [index, job] of jobs.entries()) {
    console.log(`[${index + 1}/${jobs.length}] ${job.name}`);
    try {
      console.log(`  ${(await runJob(context, job, values.refresh)).padEnd(24)}`);
    } catch (error) {
      failedNames.push(job.name);
      console.error(`  failed: ${error instanceof Error ? error.message : error}`);
    }
  }
  if (failedNames.length > 0) {
    console.error(
      `Failed, with earlier copies kept: ${failedNames.join(' ')}. Run the command again to retry.`,
    );
    process.exitCode = 1;
  } else {
    console.log(`The data is in ${context.dataDirectory}. \`npm run content:build\` compiles it.`);
  }
}

void fetchData();
