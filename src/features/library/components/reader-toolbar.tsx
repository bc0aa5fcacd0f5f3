import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import List from 'lucide-react-native/icons/list';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/button';
import { IconButton } from '@/components/icon-button';
import type { ContentsEntry, LibraryDocument } from '@/content/document-schema';

import { findAdjacentEntries } from '../contents';
import { GoToSheet } from './go-to-sheet';

interface ReaderToolbarProps {
  libraryDocument: LibraryDocument;
  contents: ContentsEntry[];
  locator: string;
  onSelect(locator: string): void;
}

export function ReaderToolbar({
  libraryDocument,
  contents,
  locator,
  onSelect,
}: ReaderToolbarProps): ReactElement {
  const navigation = useNavigation();
  const [isGoToVisible, setIsGoToVisible] = useState(false);
  const { doc, locatorKind } = libraryDocument;
  const { previous, next } = findAdjacentEntries(contents, locator);
  return (
    <View className="flex-row items-center gap-2 border-t-2 border-border px-4 py-2">
      <IconButton
        icon={ChevronLeft}
        label={`Previous ${locatorKind}`}
        variant="outline"
        disabled={!previous}
        onPress={() => previous && onSelect(previous.locator)}
      />
      <IconButton
        icon={List}
        label="Contents"
        onPress={() => navigation.navigate('LibraryDocument', { doc }, { pop: true })}
      />
      <Button
        label="Go to"
        variant="ghost"
        size="small"
        className="flex-1"
        disabled={contents.length === 0}
        onPress={() => setIsGoToVisible(true)}
      />
      <IconButton
        icon={Search}
        label="Search this document"
        onPress={() => navigation.navigate('LibrarySearch', { doc })}
      />
      <IconButton
        icon={ChevronRight}
        label={`Next ${locatorKind}`}
        variant="outline"
        disabled={!next}
        onPress={() => next && onSelect(next.locator)}
      />
      <GoToSheet
        visible={isGoToVisible}
        libraryDocument={libraryDocument}
        contents={contents}
        onClose={() => setIsGoToVisible(false)}
        onSelect={onSelect}
      />
    </View>
  );
}
