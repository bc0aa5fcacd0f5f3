import { useIsFocused, useNavigation } from '@react-navigation/native';
import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { Screen } from '@/components/screen';
import type { LibraryDocument } from '@/content/document-schema';
import { findDocument } from '@/content/documents';
import type { ScreenProps } from '@/utils/navigation-types';

import { useBookmark } from '../bookmarks';
import { PageContent } from '../components/page-content';
import { ReaderToolbar } from '../components/reader-toolbar';
import { TextSizeSheet } from '../components/text-size-sheet';
import { getPageTitles } from '../page-titles';
import { useRecordRecentPage } from '../recent-pages';
import { useLibraryPage } from '../use-library-page';
import { UnknownDocumentScreen } from './unknown-document-screen';

interface ReaderProps {
  libraryDocument: LibraryDocument;
  locator: string;
  keyTerms: string[];
}

function Reader({ libraryDocument, locator, keyTerms }: ReaderProps): ReactElement {
  const navigation = useNavigation<ScreenProps<'LibraryReader'>['navigation']>();
  const [isTextSizeVisible, setIsTextSizeVisible] = useState(false);
  const libraryPage = useLibraryPage(libraryDocument, locator);
  const { text, notes, contents } = libraryPage;
  const { screenTitle, pageTitle, heading } = getPageTitles(
    libraryDocument,
    locator,
    libraryPage.heading,
  );
  const { doc } = libraryDocument;
  const pageReference = useMemo(() => ({ doc, locator, heading }), [doc, locator, heading]);
  const bookmark = useBookmark(pageReference);
  const isFocused = useIsFocused();
  const isReadable = text.status === 'ready' || (text.status !== 'loading' && notes.length > 0);
  useRecordRecentPage(isFocused && isReadable ? pageReference : undefined);

  return (
    <Screen
      title={screenTitle}
      scroll={false}
      padded={false}
      headerRight={
        <View className="-mr-2 flex-row">
          <IconButton
            icon={ALargeSmall}
            label="Text size"
            onPress={() => setIsTextSizeVisible(true)}
          />
          <IconButton
            icon={bookmark.isBookmarked ? BookmarkCheck : Bookmark}
            label={bookmark.isBookmarked ? 'Remove bookmark' : 'Add bookmark'}
            variant={bookmark.isBookmarked ? 'tinted' : 'plain'}
            tone={bookmark.isBookmarked ? 'primary' : undefined}
            onPress={bookmark.toggleBookmark}
          />
        </View>
      }
    >
      <View className="flex-1">
        <PageContent
          libraryDocument={libraryDocument}
          locator={locator}
          title={pageTitle}
          libraryPage={libraryPage}
          keyTerms={keyTerms}
        />
      </View>
      <ReaderToolbar
        libraryDocument={libraryDocument}
        contents={contents}
        locator={locator}
        onSelect={(selectedLocator) =>
          navigation.setParams({ locator: selectedLocator, keyTerms: undefined })
        }
      />
      <TextSizeSheet visible={isTextSizeVisible} onClose={() => setIsTextSizeVisible(false)} />
    </Screen>
  );
}

export function ReaderScreen({ route }: ScreenProps<'LibraryReader'>): ReactElement {
  // A deep link can omit any parameter.
  const { doc = '', locator, keyTerms = [] } = route.params ?? {};
  const libraryDocument = findDocument(doc);
  if (!libraryDocument || !locator) return <UnknownDocumentScreen />;
  return (
    <Reader libraryDocument={libraryDocument} locator={locator} keyTerms={[keyTerms].flat()} />
  );
}
