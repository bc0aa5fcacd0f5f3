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

/** Orders CFR sections and page labels by their numbers: 91.3 before 91.103, 2-9 before 10-1. */
export function compareLocators(a: string, b: string): number {
  const padNumbers = (locator: string): string =>
    locator.replace(/\d+/g, (digits) => digits.padStart(5, '0'));
  return Number(padNumbers(a) > padNumbers(b)) - Number(padNumbers(a) < padNumbers(b));
}
