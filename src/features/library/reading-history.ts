import { useEffect } from 'react';
import { z } from 'zod';

import type { Schemas } from '@/api/schemas';
import { showToast } from '@/components/toast';
import {
  defineCollection,
  defineLocalValue,
  useLocalValue,
  useRecord,
  useRecords,
  useRecordWriter,
} from '@/sync';
import { hashText } from '@/utils/hash-text';

const MAX_RECENT_PAGE_COUNT = 6;

const pageReferenceSchema = z.object({ doc: z.string(), locator: z.string(), heading: z.string() });

export type PageReference = z.infer<typeof pageReferenceSchema>;

const recentPagesValue = defineLocalValue({
  name: 'libraryRecentPages',
  schema: z.array(pageReferenceSchema),
});
const bookmarks = defineCollection<Schemas['LibraryBookmark']>('libraryBookmarks');

/** The last page read in each document, most recent first. */
export function useRecentPages(): PageReference[] {
  return useLocalValue(recentPagesValue)[0] ?? [];
}

/** Pass a stable `page` only while its screen is focused: two readers would displace each other. */
export function useRecordRecentPage(page: PageReference | undefined): void {
  const [recentPages, setRecentPages] = useLocalValue(recentPagesValue);
  useEffect(() => {
    if (!page || recentPages === undefined) return;
    const [latestPage] = recentPages ?? [];
    if (latestPage?.doc === page.doc && latestPage.locator === page.locator) return;
    const otherPages = (recentPages ?? []).filter(({ doc }) => doc !== page.doc);
    setRecentPages([page, ...otherPages].slice(0, MAX_RECENT_PAGE_COUNT));
  }, [page, recentPages, setRecentPages]);
}

/** Newest first. */
export function useBookmarks(): PageReference[] {
  return [...(useRecords(bookmarks) ?? [])].sort((a, b) => b.createdAt.localeCompare(a.createdAt));
}

export function useBookmark(page: PageReference): { isBookmarked: boolean; toggle(): void } {
  // The ID derives from the page, so two devices that bookmark it write the same record.
  const id = `bookmark-${hashText(page.doc)}-${hashText(page.locator)}`;
  const isBookmarked = Boolean(useRecord(bookmarks, id));
  const writer = useRecordWriter(bookmarks);
  function toggle(): void {
    const write = isBookmarked
      ? writer.remove(id)
      : writer.save(id, { ...page, createdAt: new Date().toISOString() });
    write.catch(() => showToast({ message: 'Could not save the bookmark.', tone: 'danger' }));
  }
  return { isBookmarked, toggle };
}
