import { formatCitationLabel, getChapterTitle } from '@/content/citations';
import type { LibraryDocument } from '@/content/document-schema';

const MAX_SCREEN_TITLE_LENGTH = 20;

interface PageTitles {
  /** Fits on one line of the screen's header. */
  screenTitle: string;
  /** Shown above the text. */
  pageTitle: string | undefined;
  /** Describes the page among bookmarks and recent pages. */
  heading: string;
}

export function getPageTitles(
  libraryDocument: LibraryDocument,
  locator: string,
  pageHeading: string | undefined,
): PageTitles {
  const { locatorKind, title } = libraryDocument;
  const label = formatCitationLabel(libraryDocument, locator);
  const chapterTitle = getChapterTitle(libraryDocument, locator);
  const heading = pageHeading ?? chapterTitle ?? title;
  const fitsHeader = label.length <= MAX_SCREEN_TITLE_LENGTH;
  if (locatorKind === 'term') return { screenTitle: 'Glossary', pageTitle: locator, heading };
  // A printed page carries its own headings, so its chapter titles it.
  if (locatorKind === 'page')
    return {
      screenTitle: fitsHeader ? label : `Page ${locator}`,
      pageTitle: chapterTitle,
      heading,
    };
  return {
    screenTitle: fitsHeader ? label : locator,
    pageTitle: pageHeading ?? chapterTitle,
    heading,
  };
}
