import { z } from 'zod';

import { compareLocators } from '@/content/citations';
import type { DocumentEntry, DocumentPage } from '@/content/document-schema';
import { parsePageBlocks } from '@/content/page-blocks';

/** One line of a document's JSONL text file. The fields in use depend on its locator kind. */
export const textRecordSchema = z.object({
  text: z.string(),
  heading: z.string().nullish(),
  url: z.string().nullish(),
  page_label: z.string().nullish(),
  page_label_end: z.string().nullish(),
  pdf_page: z.number().nullish(),
  section: z.string().nullish(),
  paragraph: z.string().nullish(),
  citation: z.string().nullish(),
  term: z.string().nullish(),
  area: z.string().nullish(),
  task: z.string().nullish(),
  task_title: z.string().nullish(),
});

export type TextRecord = z.infer<typeof textRecordSchema>;

function getLocator(document: DocumentEntry, record: TextRecord): string | null | undefined {
  switch (document.locatorKind) {
    case 'page':
      return record.page_label;
    case 'section':
      // An appendix has no section number, and its citation ends with its name.
      return record.section ?? record.citation?.replace(/^.*\bpart \d+,? /i, '');
    case 'paragraph':
      return record.paragraph ?? record.citation?.replace(/^AIM /, '');
    case 'term':
      return record.term;
    case 'task':
      return record.area && record.task ? `${record.area}.${record.task}` : undefined;
  }
}

/** A record for one heading of a handbook, as opposed to one page of its PDF. */
function isHandbookSection(document: DocumentEntry, record: TextRecord): boolean {
  const isChapterTitle = Object.values(document.chapters ?? {}).includes(record.heading ?? '');
  return document.locatorKind === 'page' && Boolean(record.heading) && !isChapterTitle;
}

function removeLeadingLine(text: string, line: string | null | undefined): string {
  return line && text.startsWith(`${line}\n`) ? text.slice(line.length + 1) : text;
}

function createPage(document: DocumentEntry, locator: string, record: TextRecord): DocumentPage {
  const endLocator = record.page_label_end ?? locator;
  return {
    locator,
    endLocator: endLocator === locator ? undefined : endLocator,
    heading: record.heading ?? record.task_title ?? undefined,
    pdfPage: record.pdf_page ?? undefined,
    url: record.url ?? undefined,
    text: isHandbookSection(document, record)
      ? `### ${record.heading}\n${removeLeadingLine(record.text, record.heading)}`
      : record.text,
  };
}

/** The first heading on a PDF page, which the contents list shows. */
function inferHeading(document: DocumentEntry, page: DocumentPage): string | undefined {
  const headings = parsePageBlocks(page, document).filter(({ type }) => type === 'heading');
  return (headings.find(({ text }) => text.startsWith('Task ')) ?? headings[0])?.text;
}

/** Merges the records that share a locator, and drops unlabelled ones such as front matter. */
export function convertRecordsToPages(
  document: DocumentEntry,
  records: TextRecord[],
): DocumentPage[] {
  const pagesByLocator = new Map<string, DocumentPage>();
  for (const record of records) {
    const locator = getLocator(document, record);
    if (!locator) continue;
    const page = createPage(document, locator, record);
    const earlierPage = pagesByLocator.get(locator);
    if (earlierPage) {
      earlierPage.text += `\n${page.text}`;
      earlierPage.endLocator = page.endLocator ?? earlierPage.endLocator;
    } else {
      pagesByLocator.set(locator, page);
    }
  }
  const pages = [...pagesByLocator.values()].map((page) => ({
    ...page,
    heading: page.heading ?? inferHeading(document, page),
  }));
  // Section files list every chapter's introduction before the other sections.
  const isUnordered = document.locatorKind === 'page' && pages.every((page) => !page.pdfPage);
  return isUnordered ? pages.sort((a, b) => compareLocators(a.locator, b.locator)) : pages;
}
