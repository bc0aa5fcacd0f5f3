import type { ScreenMap } from '@/utils/navigation-types';

import { DocumentScreen } from './screens/document-screen';
import { LibraryScreen } from './screens/library-screen';
import { PdfScreen } from './screens/pdf-screen';
import { ReaderScreen } from './screens/reader-screen';
import { SearchScreen } from './screens/search-screen';
import { ShelfScreen } from './screens/shelf-screen';

/** `doc` is a citation key (`14 CFR 91`) or a document ID (`14-cfr-91`). */
export type LibraryParamList = {
  Library: undefined;
  /** `shelf` is a shelf ID, or `downloads`. */
  LibraryShelf: { shelf: string };
  LibraryDocument: { doc: string };
  LibrarySearch: { doc?: string } | undefined;
  /** A deep link delivers a single key term as a string. */
  LibraryReader: { doc: string; locator: string; keyTerms?: string[] | string };
  LibraryPdf: { doc: string; pdfPage: string };
};

export const libraryScreens: ScreenMap<LibraryParamList> = {
  Library: () => LibraryScreen,
  LibraryShelf: () => ShelfScreen,
  LibraryDocument: () => DocumentScreen,
  LibrarySearch: () => SearchScreen,
  LibraryReader: () => ReaderScreen,
  LibraryPdf: () => PdfScreen,
};
