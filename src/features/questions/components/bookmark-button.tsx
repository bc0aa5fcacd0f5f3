import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/icon-button';
import { showSaveError } from '@/components/show-save-error';
import { useRecord, useRecordWriter } from '@/sync';

import { questionBookmarks } from '../queries';

export function BookmarkButton({ questionId }: { questionId: string }): ReactElement {
  const isBookmarked = Boolean(useRecord(questionBookmarks, questionId));
  const writer = useRecordWriter(questionBookmarks);

  function toggleBookmark(): void {
    const write = isBookmarked
      ? writer.remove(questionId)
      : writer.save(questionId, { createdAt: new Date().toISOString() });
    write.catch(showSaveError);
  }

  return isBookmarked ? (
    <IconButton
      icon={BookmarkCheck}
      label="Remove bookmark"
      variant="tinted"
      tone="primary"
      onPress={toggleBookmark}
    />
  ) : (
    <IconButton icon={Bookmark} label="Bookmark" onPress={toggleBookmark} />
  );
}
