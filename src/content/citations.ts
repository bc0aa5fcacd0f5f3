import type { DocumentEntry } from './document-schema';

type LabelFields = Pick<DocumentEntry, 'shortTitle' | 'locatorKind'>;

export function formatCitationLabel(document: LabelFields, locator: string): string {
  switch (document.locatorKind) {
    case 'page':
      return `${document.shortTitle} page ${locator}`;
    case 'section':
      // A section number starts with its part number: "14 CFR 91" and "91.155".
      return /^\d+\./.test(locator)
        ? `${document.shortTitle.replace(/ \d+$/, '')} ${locator}`
        : `${document.shortTitle}, ${locator}`;
    case 'term':
      return `${document.shortTitle}: ${locator}`;
    case 'paragraph':
    case 'task':
      return `${document.shortTitle} ${locator}`;
  }
}

export function getChapterKey(locator: string): string {
  return locator.replace(/-.*/, '');
}

export function getChapterTitle(
  document: Pick<DocumentEntry, 'chapters'>,
  locator: string,
): string | undefined {
  return document.chapters?.[getChapterKey(locator)];
}

/** Matches `keyTerm` regardless of case, white space and the style of quotes and dashes. */
export function createKeyTermPattern(keyTerm: string): RegExp {
  const source = keyTerm
    .trim()
    .replace(/[.*+?^${}()|[\]\\]/g, '\\$&')
    .replace(/[-‐‑–—−]/g, '[-‐‑–—−]')
    .replace(/['‘’]/g, "['‘’]")
    .replace(/["“”]/g, '["“”]')
    .replace(/\s+/g, '\\s+');
  return new RegExp(source, 'gi');
}
