import { useMemo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { DeferredContent } from '@/components/deferred-content';
import { FadeInSection } from '@/components/fade-in-section';
import { GradientBanner } from '@/components/gradient-banner';
import { ListRow } from '@/components/list-row';
import { Mascot } from '@/components/mascot';
import { Screen } from '@/components/screen';
import { SectionLabel } from '@/components/section-label';
import { useCourse } from '@/content/courses';
import { findDocument } from '@/content/documents';
import { useProfile } from '@/features/profile';
import { formatCount } from '@/utils/format';
import type { ScreenProps } from '@/utils/navigation-types';

import { useBookmarks } from '../bookmarks';
import { rankCourseDocuments } from '../citing-questions';
import { DocumentRow } from '../components/document-row';
import { PageList } from '../components/page-list';
import { SearchButton } from '../components/search-button';
import { Shelf } from '../components/shelf';
import { formatFileSize } from '../downloads/download-labels';
import { useDownloadedFiles } from '../queries';
import { useRecentPages } from '../recent-pages';
import { listShelfDocuments } from '../shelves';

export function LibraryScreen({ navigation }: ScreenProps<'Library'>): ReactElement {
  const [latestPage, ...recentPages] = useRecentPages();
  const bookmarks = useBookmarks();
  const files = useDownloadedFiles().data ?? [];
  const course = useCourse(useProfile().courseId).data;
  const featuredDocs = useMemo(() => (course ? rankCourseDocuments(course) : []), [course]);
  const latestDocument = latestPage && findDocument(latestPage.doc);
  const downloadCount = new Set(files.map(({ documentId }) => documentId)).size;
  const storedBytes = files.reduce((sum, { receivedBytes }) => sum + receivedBytes, 0);
  const mascot = <Mascot pose="reading" size={104} />;

  return (
    <Screen title="Library">
      <View className="flex-row">
        <SearchButton label="Search the Library" />
      </View>
      <FadeInSection className="gap-3">
        {latestDocument ? (
          <Pressable
            role="button"
            className="active:opacity-80"
            onPress={() =>
              navigation.navigate('LibraryReader', {
                doc: latestPage.doc,
                locator: latestPage.locator,
              })
            }
          >
            <GradientBanner
              tone="teal"
              overline="Continue reading"
              title={latestDocument.shortTitle}
              subtitle={`${latestPage.locator} · ${latestPage.heading}`}
              illustration={mascot}
            />
          </Pressable>
        ) : (
          <GradientBanner
            tone="teal"
            overline="Official sources"
            title="Look it up"
            subtitle="The handbooks and rules behind every question."
            illustration={mascot}
          />
        )}
        <PageList title="Bookmarks" pages={bookmarks} />
        <PageList title="Recent" pages={recentPages} />
      </FadeInSection>
      <FadeInSection index={1} className="gap-3">
        <Shelf shelf="handbooks" featuredDocs={featuredDocs} />
        <DeferredContent>
          <Shelf shelf="regulations" featuredDocs={featuredDocs} />
        </DeferredContent>
      </FadeInSection>
      <DeferredContent>
        <FadeInSection index={2} className="gap-3">
          <SectionLabel title="AIM and glossary" />
          {[...listShelfDocuments('aim'), ...listShelfDocuments('glossary')].map(
            (libraryDocument) => (
              <DocumentRow key={libraryDocument.id} libraryDocument={libraryDocument} />
            ),
          )}
          <Shelf shelf="acs" featuredDocs={featuredDocs} />
          <ListRow
            icon="inbox-tray"
            tone="success"
            title="Downloads"
            subtitle={
              downloadCount > 0
                ? `${formatCount(downloadCount, 'document')} · ${formatFileSize(storedBytes)}`
                : 'Nothing on this phone yet'
            }
            onPress={() => navigation.navigate('LibraryShelf', { shelf: 'downloads' })}
          />
        </FadeInSection>
      </DeferredContent>
    </Screen>
  );
}
