import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/icon';
import { ListRow } from '@/components/list-row';
import { Text } from '@/components/text';
import type { ContentsEntry, LibraryDocument } from '@/content/document-schema';
import { tintClasses } from '@/theme/tone-classes';

import type { Chapter } from '../contents';
import { getDocumentTone } from './document-cover';

interface RowProps {
  libraryDocument: LibraryDocument;
  onPress(): void;
}

export function ChapterRow({
  libraryDocument,
  chapter,
  isExpanded,
  onPress,
}: RowProps & { chapter: Chapter; isExpanded: boolean }): ReactElement {
  const tone = getDocumentTone(libraryDocument);
  return (
    <View className="py-1">
      <ListRow
        title={chapter.title ?? chapter.key}
        leading={
          <View
            className={`h-9 min-w-9 items-center justify-center rounded-lg ${tintClasses[tone]}`}
          >
            <Text weight="black" tone={tone} tabular>
              {chapter.key}
            </Text>
          </View>
        }
        trailing={<Icon icon={isExpanded ? ChevronUp : ChevronDown} />}
        onPress={onPress}
      />
    </View>
  );
}

export function EntryRow({
  libraryDocument,
  entry,
  onPress,
}: RowProps & { entry: ContentsEntry }): ReactElement {
  const { locator, heading } = entry;
  const isTerm = libraryDocument.locatorKind === 'term';
  const title = isTerm
    ? locator
    : (heading ?? `${libraryDocument.shortTitle} ${libraryDocument.locatorKind} ${locator}`);
  return (
    <Pressable
      role="button"
      aria-label={isTerm ? locator : `${locator}, ${title}`}
      className="min-h-12 flex-row items-center gap-3 border-b border-border px-2 py-2 active:bg-neutral-tint"
      onPress={onPress}
    >
      {!isTerm && (
        <Text
          variant="caption"
          weight="black"
          tone={getDocumentTone(libraryDocument)}
          tabular
          className="min-w-14 max-w-24"
        >
          {locator}
        </Text>
      )}
      <Text
        variant="caption"
        weight="bold"
        tone={heading || isTerm ? 'default' : 'muted'}
        numberOfLines={3}
        className="flex-1"
      >
        {title}
      </Text>
    </Pressable>
  );
}
