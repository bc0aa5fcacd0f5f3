import { StackActions, useNavigation } from '@react-navigation/native';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useMemo, useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';

import { Button } from '@/components/button';
import { IconButton } from '@/components/icon-button';
import { IdleContent } from '@/components/idle-content';
import { Screen } from '@/components/screen';
import { SectionLabel } from '@/components/section-label';
import { EmptyView, ErrorView, LoadingView } from '@/components/state-views';
import { Text } from '@/components/text';
import type { ContentsEntry, LibraryDocument } from '@/content/document-schema';
import { findDocument } from '@/content/documents';
import type { ScreenProps } from '@/utils/navigation-types';

import { ChapterRow, EntryRow } from '../components/contents-rows';
import { DocumentCover } from '../components/document-cover';
import { DocumentDownloads } from '../components/document-downloads';
import { GoToSheet } from '../components/go-to-sheet';
import { LibraryPreloader } from '../components/library-preloader';
import { SearchButton } from '../components/search-button';
import { groupContents, type Chapter } from '../contents';
import { getOfficialUrl, openOfficialUrl } from '../official-links';
import { useBundledDocument, useDownloadedPages } from '../queries';
import { formatEdition } from '../shelves';
import { UnknownDocumentScreen } from './unknown-document-screen';

const VISIBLE_ROW_COUNT = 9;

function listRows(chapters: Chapter[], expandedKeys: string[]): (Chapter | ContentsEntry)[] {
  return chapters.flatMap((chapter) => {
    if (!chapter.title) return chapter.entries;
    return expandedKeys.includes(chapter.key) ? [chapter, ...chapter.entries] : [chapter];
  });
}

function DocumentContents({ libraryDocument }: { libraryDocument: LibraryDocument }): ReactElement {
  const navigation = useNavigation();
  const [expandedKeys, setExpandedKeys] = useState<string[]>([]);
  const [isGoToVisible, setIsGoToVisible] = useState(false);
  const bundled = useBundledDocument(libraryDocument.id);
  const downloadedPages = useDownloadedPages(libraryDocument.id).pages;
  const contents = downloadedPages ?? bundled.data?.contents;
  const chapters = useMemo(
    () => groupContents(libraryDocument, contents ?? []),
    [libraryDocument, contents],
  );
  const { doc, title, shortTitle } = libraryDocument;
  const openPage = (locator: string): void =>
    navigation.dispatch(StackActions.push('LibraryReader', { doc, locator }));
  const openOfficialCopy = (): void => openOfficialUrl(getOfficialUrl(libraryDocument));
  const toggleChapter = (key: string): void =>
    setExpandedKeys((keys) =>
      keys.includes(key) ? keys.filter((other) => other !== key) : [...keys, key],
    );

  function renderEmptyContents(): ReactElement {
    if (bundled.isError)
      return (
        <ErrorView
          message="The contents could not be read."
          onRetry={() => void bundled.refetch()}
        />
      );
    if (bundled.isPending) return <LoadingView />;
    return (
      <EmptyView
        title="No pages in the app yet"
        message="None of our study notes cites this document."
        action={{ label: 'Open the official copy', onPress: openOfficialCopy }}
      />
    );
  }

  return (
    <Screen
      title={shortTitle}
      scroll={false}
      padded={false}
      headerRight={
        <IconButton
          icon={ExternalLink}
          label="Open on the official site"
          className="-mr-2"
          onPress={openOfficialCopy}
        />
      }
    >
      <FlatList
        data={listRows(chapters, expandedKeys)}
        keyExtractor={(row) => ('entries' in row ? `chapter ${row.key}` : row.locator)}
        initialNumToRender={VISIBLE_ROW_COUNT}
        windowSize={7}
        contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 24 }}
        renderItem={({ item: row }) =>
          'entries' in row ? (
            <ChapterRow
              libraryDocument={libraryDocument}
              chapter={row}
              isExpanded={expandedKeys.includes(row.key)}
              onPress={() => toggleChapter(row.key)}
            />
          ) : (
            <EntryRow
              libraryDocument={libraryDocument}
              entry={row}
              onPress={() => openPage(row.locator)}
            />
          )
        }
        ListHeaderComponent={
          <View className="gap-3 py-1">
            <View className="flex-row items-center gap-4">
              <DocumentCover libraryDocument={libraryDocument} width={88} />
              <View className="flex-1 gap-1">
                <Text role="heading" variant="subheading">
                  {title}
                </Text>
                <Text variant="caption" tone="muted">
                  {formatEdition(libraryDocument)}
                </Text>
              </View>
            </View>
            <DocumentDownloads libraryDocument={libraryDocument} />
            {chapters.length > 0 && (
              <>
                <View className="flex-row items-center gap-2">
                  <SearchButton label="Search inside" doc={doc} />
                  <Button
                    label="Go to"
                    variant="outline"
                    size="small"
                    onPress={() => setIsGoToVisible(true)}
                  />
                </View>
                <SectionLabel
                  title={
                    downloadedPages || bundled.data?.hasOfficialText
                      ? 'Contents'
                      : 'Cited in your lessons'
                  }
                />
              </>
            )}
          </View>
        }
        ListEmptyComponent={renderEmptyContents()}
      />
      <GoToSheet
        visible={isGoToVisible}
        libraryDocument={libraryDocument}
        contents={contents ?? []}
        onClose={() => setIsGoToVisible(false)}
        onSelect={openPage}
      />
      <IdleContent>
        <LibraryPreloader />
      </IdleContent>
    </Screen>
  );
}

export function DocumentScreen({ route }: ScreenProps<'LibraryDocument'>): ReactElement {
  const libraryDocument = findDocument(route.params?.doc ?? '');
  if (!libraryDocument) return <UnknownDocumentScreen />;
  return <DocumentContents key={libraryDocument.id} libraryDocument={libraryDocument} />;
}
