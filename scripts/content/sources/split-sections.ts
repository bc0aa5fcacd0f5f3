import { getChapterKey } from '@/content/citations';

import type { TextRecord } from './pages';

/** No section of a handbook is this long, so a longer record also holds the sections after it. */
const MAX_SECTION_LENGTH = 50_000;

const getRecordChapter = ({ page_label }: TextRecord): string => getChapterKey(page_label ?? '');

/** Cuts `record` at each heading of `laterRecords`, and prepends each part to its record. */
function moveSections(record: TextRecord, laterRecords: TextRecord[]): void {
  const sections = new Map([[record, record.text]]);
  let currentRecord = record;
  for (const laterRecord of laterRecords) {
    const text = sections.get(currentRecord) ?? '';
    const offset = text.indexOf(`\n${laterRecord.heading}\n`);
    if (!laterRecord.heading || offset < 0) continue;
    sections.set(laterRecord, text.slice(offset + 1));
    sections.set(currentRecord, text.slice(0, offset));
    currentRecord = laterRecord;
  }
  for (const [target, text] of sections) {
    target.text = target === record ? text : `${text}\n${target.text}`;
  }
}

/** Returns `records` with the text of each oversized one divided among its chapter's sections. */
export function splitOversizedSections(records: TextRecord[]): TextRecord[] {
  const splitRecords = records.map((record) => ({ ...record }));
  for (const [index, record] of splitRecords.entries()) {
    if (record.text.length <= MAX_SECTION_LENGTH) continue;
    const laterRecords = splitRecords
      .slice(index + 1)
      .filter((other) => getRecordChapter(other) === getRecordChapter(record));
    moveSections(record, laterRecords);
  }
  return splitRecords;
}
