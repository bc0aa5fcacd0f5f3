import { useEffect } from 'react';
import { z } from 'zod';

import { defineLocalValue, useLocalValue } from '@/sync';

const MAX_RECENT_PAGE_COUNT = 6;

const pageReferenceSchema = z.object({ doc: z.string(), locator: z.string(), heading: z.string() });

export type PageReference = z.infer<typeof pageReferenceSchema>;

const recentPagesValue = defineLocalValue({
  name: 'libraryRecentPages',
  schema: z.array(pageReferenceSchema),
});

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
