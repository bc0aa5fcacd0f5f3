import { getAcsAreaCode, getAcsPrefix } from '@/content/acs-codes';

import { memoizeByContext, type ContentContext } from '../context';
import { loadCourseFiles } from '../study/bank';
import { loadAcsEntries } from './acs';

const loadAreaCodes = memoizeByContext(
  (context) => new Set(loadCourseFiles(context).flatMap(({ value }) => Object.keys(value.areas))),
);

const loadAvailablePrefixes = memoizeByContext(
  (context) => new Set([...loadAcsEntries(context).keys()].map(getAcsPrefix)),
);

/** Where the text of the code's standard is not available, only its area is verified. */
export function verifyAcsCodes(
  context: ContentContext,
  acsCodes: string[],
  item: { file: string; itemId: string },
): void {
  for (const code of acsCodes) {
    const isKnown = loadAvailablePrefixes(context).has(getAcsPrefix(code))
      ? loadAcsEntries(context).has(code)
      : loadAreaCodes(context).has(getAcsAreaCode(code));
    if (!isKnown) {
      context.reportError(item.file, `${item.itemId}: ACS code ${code} is unknown or archived`);
    }
  }
}
