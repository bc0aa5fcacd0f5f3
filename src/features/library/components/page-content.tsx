import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import { ErrorView, LoadingView, OfflineView } from '@/components/state-views';
import { Text } from '@/components/text';
import { formatCitationLabel } from '@/content/citations';
import { useCourse } from '@/content/courses';
import type { DocumentPage, LibraryDocument } from '@/content/document-schema';
import { fitKeyTerms } from '@/content/key-terms';
import { parsePageBlocks } from '@/content/page-blocks';
import { useProfile } from '@/features/profile';

import { listCitingQuestions } from '../citing-questions';
import { useIsReaderFontSizeLoaded, useReaderFontSize } from '../text-size';
import type { LibraryPage } from '../use-library-page';
import { getDocumentTone } from './document-cover';
import { PageBlockList } from './page-block-list';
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
  const isFontSizeLoaded = useIsReaderFontSizeLoaded();
  const course = useCourse(useProfile().courseId).data;
  const blocks = useMemo(
    () => (page ? parsePageBlocks(page, libraryDocument) : []),
    [page, libraryDocument],
  );
  const questions = useMemo(
    () => (course ? listCitingQuestions(course, libraryDocument.doc, locator) : []),
    [course, libraryDocument, locator],
  );
  const hasStudyMaterial = notes.length + questions.length > 0;

  if (!isFontSizeLoaded || (!page && !isLocalDataLoaded)) return <LoadingView />;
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

  const pageRange = page && describePageRange(page);
  return (
    <PageBlockList
      // The list mounts again when the text arrives, so that it opens at the key terms.
      key={`${locator} ${blocks.length}`}
      blocks={blocks}
      keyTerms={fitKeyTerms(blocks, keyTerms)}
      fontSize={fontSize}
      header={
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
      footer={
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
      }
    />
  );
}
