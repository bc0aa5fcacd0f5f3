import { existsSync } from 'node:fs';

/** Whether the content was compiled with the official text. */
export const hasFaaData = existsSync('generated/server/library/14-cfr-91/pages.json');
