import { FlashList } from '@shopify/flash-list';
import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import { ErrorView, LoadingView, OfflineView } from '@/components/state-views';
import { Text } from '@/components/text';
import { formatCitationLabel } from '@/content/citations';
import { useCourse } from '@/content/courses';
import type { DocumentPage, LibraryDocument } from '@/content/document-schema';
import { findOpeningBlockIndex, fitKeyTerms } from '@/content/key-terms';
import { parsePageBlocks } from '@/content/page-blocks';
import { useProfile } from '@/features/profile';

import { listCitingQuestions } from '../citing-questions';
import { useReaderFontSize } from '../text-size';
import type { LibraryPage } from '../use-library-page';
import { getDocumentTone } from './document-cover';
import { PageBlockView } from './page-block-view';
import { PageLinks } from './page-links';
import { CitingQuestions, StudyNotes } from './page-study-material';
import { TextAbsenceNotice } from './text-absence-notice';

interface PageContentProps {
  libraryDocument: LibraryDocument;
  locator: string;
  title: string | undefined;
  libraryPage: LibraryPage;
  keyTerms: string[];
}

function describePageRange({ locator, endLocator }: DocumentPage): string | undefined {
  return endLocator && `Starts on page ${locator} and may run to page ${endLocator}`;
}

export function PageContent({
  libraryDocument,
  locator,
  title,
  libraryPage,
  keyTerms,
}: PageContentProps): ReactElement {
  const { text, notes, isLocalDataLoaded } = libraryPage;
  const page = text.status === 'ready' ? text.page : undefined;
  const [fontSize] = useReaderFontSize();
  const course = useCourse(useProfile().courseId).data;
  const blocks = useMemo(
    () => (page ? parsePageBlocks(page, libraryDocument) : []),
    [page, libraryDocument],
  );
  const questions = useMemo(
    () => (course ? listCitingQuestions(course, libraryDocument.doc, locator) : []),
    [course, libraryDocument, locator],
  );
  // The footer starts off screen below the text, so it waits until the text has been drawn.
  const showsFooter = useDeferredValue(blocks, []) === blocks || !page;
  const hasStudyMaterial = notes.length + questions.length > 0;

  if (!page && !isLocalDataLoaded) return <LoadingView />;
  if (!hasStudyMaterial) {
    if (text.status === 'loading') return <LoadingView />;
    if (text.status === 'error')
      return (
        <ErrorView
          title="This page did not load"
          message={getErrorMessage(text.error)}
          onRetry={text.retry}
        />
      );
    if (text.status === 'offline') {
      return (
        <OfflineView message="This page is not on your phone. Connect to read it, and download the document to keep it offline." />
      );
    }
  }

  const textKeyTerms = fitKeyTerms(blocks, keyTerms);
  const pageRange = page && describePageRange(page);
  return (
    <FlashList
      // The list mounts again when the text arrives, so that it opens at the key terms.
      key={`${locator} ${blocks.length}`}
      data={blocks}
      extraData={fontSize}
      getItemType={(block) => block.type}
      initialScrollIndex={findOpeningBlockIndex(blocks, textKeyTerms)}
      contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 16 }}
      renderItem={({ item }) => (
        <PageBlockView block={item} keyTerms={textKeyTerms} fontSize={fontSize} />
      )}
      ListHeaderComponent={
        <View className="gap-1 pb-3 pt-1">
          <Text variant="label" tone={getDocumentTone(libraryDocument)}>
            {libraryDocument.title}
          </Text>
          {title ? (
            <Text role="heading" variant="title">
              {title}
            </Text>
          ) : null}
          {pageRange ? (
            <Text variant="caption" tone="muted">
              {pageRange}
            </Text>
          ) : null}
        </View>
      }
      ListFooterComponent={
        showsFooter ? (
          <View className="gap-3">
            {text.status !== 'ready' && (
              <TextAbsenceNotice text={text} hasStudyMaterial={hasStudyMaterial} />
            )}
            <StudyNotes notes={notes} keyTerms={page ? [] : keyTerms} fontSize={fontSize} />
            <CitingQuestions
              questions={questions}
              drillTitle={formatCitationLabel(libraryDocument, locator)}
              showsExplanations={!page}
            />
            <PageLinks libraryDocument={libraryDocument} locator={locator} page={page} />
          </View>
        ) : null
      }
    />
  );
}
