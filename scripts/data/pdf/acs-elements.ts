import type { ElementRecord } from '../../content/sources/acs';
import type { PageRecord } from './read-pdf';

const ELEMENT_PATTERN = /^([A-Z]{2}\.[IVX]+\.[A-Z]\.([KRS])\d+[a-z]?)\s+(?:[a-z]\.\s+)?(.+)/;
const TASK_PATTERN = /^Task:? [A-Z]\.\s+(.+)/;
const KINDS = { K: 'knowledge', R: 'risk_management', S: 'skill' } as const;

/** The elements in the text of an ACS, where each element and task heading starts a line. */
export function parseAcsElements(pages: PageRecord[]): ElementRecord[] {
  const elements = new Map<string, ElementRecord>();
  let taskTitle: string | undefined;
  const lines = pages.flatMap((page) =>
    page.text.split('\n').map((line) => ({ line, pageLabel: page.page_label })),
  );
  for (const { line, pageLabel } of lines) {
    taskTitle = TASK_PATTERN.exec(line)?.[1] ?? taskTitle;
    const [, code, kindLetter, text] = ELEMENT_PATTERN.exec(line) ?? [];
    // The appendices quote codes again, so the first occurrence stands.
    if (!code || !text || !taskTitle || elements.has(code)) continue;
    const kind = KINDS[kindLetter as keyof typeof KINDS];
    elements.set(code, {
      code,
      task_title: taskTitle,
      kind,
      text,
      archived: /\[Archived\]/i.test(text),
      page_label: pageLabel,
    });
  }
  return [...elements.values()];
}
