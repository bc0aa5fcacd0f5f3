import { useBookmarks } from '../bookmarks';
import { useDownloadedFiles } from '../queries';
import { useRecentPages } from '../recent-pages';
import { useReaderFontSize } from '../text-size';

export function LibraryPreloader(): null {
  useBookmarks();
  useDownloadedFiles();
  useRecentPages();
  useReaderFontSize();
  return null;
}
