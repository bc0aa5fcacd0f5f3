import type { ScreenMap } from '@/utils/navigation-types';

export type LibraryParamList = {
  Library: undefined;
  LibraryReader: { doc: string; locator: string; keyTerms?: string[] };
};

export const libraryScreens: ScreenMap<LibraryParamList> = {};
