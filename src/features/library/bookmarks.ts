import type { Schemas } from '@/api/schemas';
import { showSaveError } from '@/components/show-save-error';
import { defineCollection, useRecord, useRecords, useRecordWriter } from '@/sync';
import { hashText } from '@/utils/hash-text';

import type { PageReference } from './recent-pages';

const bookmarks = defineCollection<Schemas['LibraryBookmark']>('libraryBookmarks');

/** Newest first. */
export function useBookmarks(): PageReference[] {
  return [...(useRecords(bookmarks) ?? [])].sort((a, b) => b.createdAt.localeCompare(a.createdAt));
}

export function useBookmark(page: PageReference): {
  isBookmarked: boolean;
  toggleBookmark(): void;
} {
  // The ID derives from the page, so two devices that bookmark it write the same record.
  const id = `bookmark-${hashText(page.doc)}-${hashText(page.locator)}`;
  const isBookmarked = Boolean(useRecord(bookmarks, id));
  const writer = useRecordWriter(bookmarks);
  function toggleBookmark(): void {
    const write = isBookmarked
      ? writer.remove(id)
      : writer.save(id, { ...page, createdAt: new Date().toISOString() });
    write.catch(showSaveError);
  }
  return { isBookmarked, toggleBookmark };
}
