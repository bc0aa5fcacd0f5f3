import { existsSync } from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

/** The reference data directory, which does not have to exist. */
export function resolveReferenceDirectory(): string {
  const configuredDirectory = process.env.REFERENCE_DATA_DIR;
  if (configuredDirectory) return path.resolve(ROOT_DIRECTORY, configuredDirectory);
  const dataDirectory = path.join(ROOT_DIRECTORY, 'data');
  const sharedDirectory = path.resolve(ROOT_DIRECTORY, '../shared/reference');
  return !existsSync(dataDirectory) && existsSync(sharedDirectory)
    ? sharedDirectory
    : dataDirectory;
}

/** Read directly, because the package's own loader needs Node 22. */
export const AIRPORT_DATA_PATH = 'node_modules/@squawk/airport-data/data/airports.json.gz';
