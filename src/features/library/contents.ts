import { getChapterKey } from '@/content/citations';
import type { ContentsEntry, LibraryDocument } from '@/content/document-schema';

const CONTINUED_SUFFIX = ', continued';

export interface Chapter {
  key: string;
  /** Undefined for the entries that belong to no chapter, which are always listed. */
  title: string | undefined;
  entries: ContentsEntry[];
}

function describeChapter(
  libraryDocument: LibraryDocument,
  locator: string,
): Omit<Chapter, 'entries'> {
  if (libraryDocument.locatorKind === 'term') {
    const letter = locator.charAt(0).toUpperCase();
    return { key: letter, title: `Terms starting with ${letter}` };
  }
  const key = getChapterKey(locator);
  const title = libraryDocument.chapters?.[key];
  return { key: title ? key : '', title };
}

function formatContinuedHeading(previousEntry: ContentsEntry | undefined): string | undefined {
  const heading = previousEntry?.heading;
  return heading && !heading.endsWith(CONTINUED_SUFFIX) ? heading + CONTINUED_SUFFIX : heading;
}

/** Groups entries by chapter, or by first letter in a glossary. Reserved sections are left out. */
export function groupContents(
  libraryDocument: LibraryDocument,
  contents: ContentsEntry[],
): Chapter[] {
  const chapters = new Map<string, Chapter>();
  for (const entry of contents) {
    if (entry.heading?.includes('[Reserved]')) continue;
    const { key, title } = describeChapter(libraryDocument, entry.locator);
    const chapter = chapters.get(key) ?? { key, title, entries: [] };
    // A page without a heading of its own continues the previous one.
    chapter.entries.push({
      ...entry,
      heading: entry.heading ?? formatContinuedHeading(chapter.entries.at(-1)),
    });
    chapters.set(key, chapter);
  }
  return [...chapters.values()].sort((a, b) => Number(!a.title) - Number(!b.title));
}

function normalizeLocator(text: string): string {
  return text
    .toLowerCase()
    .replace(/§|\(\w+\)/g, '')
    .trim()
    .replace(/[\s–−-]+/g, '-');
}

/**
 * The entry for what the user typed: "§ 91.155(a)", "155" in part 91, or "7 8". A printed page
 * that has no entry of its own resolves to the preceding entry of its chapter, which spans it.
 */
export function findContentsEntry(
  { locatorKind }: Pick<LibraryDocument, 'locatorKind'>,
  contents: ContentsEntry[],
  text: string,
): ContentsEntry | undefined {
  const target = normalizeLocator(text);
  if (target === '') return undefined;
  const findEntry = (matches: (locator: string) => boolean): ContentsEntry | undefined =>
    contents.find(({ locator }) => matches(normalizeLocator(locator)));
  const exactEntry = findEntry((locator) => locator === target);
  if (exactEntry) return exactEntry;
  if (locatorKind === 'section') return findEntry((locator) => locator.endsWith(`.${target}`));
  if (locatorKind === 'term') return findEntry((locator) => locator.startsWith(target));
  const [chapterKey, pageNumber] = target.split('-');
  const getPageNumber = (locator: string): number => Number(locator.split('-')[1]);
  return contents.find(
    ({ locator, endLocator }) =>
      endLocator !== undefined &&
      getChapterKey(locator) === chapterKey &&
      getPageNumber(locator) <= Number(pageNumber) &&
      Number(pageNumber) <= getPageNumber(endLocator),
  );
}

export function findAdjacentEntries(
  contents: ContentsEntry[],
  locator: string,
): { previous?: ContentsEntry; next?: ContentsEntry } {
  const index = contents.findIndex((entry) => entry.locator === locator);
  return index < 0 ? {} : { previous: contents[index - 1], next: contents[index + 1] };
}
