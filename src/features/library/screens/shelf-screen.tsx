import type { ReactElement } from 'react';

import { useDeferredItems } from '@/components/deferred-content';
import { Screen } from '@/components/screen';
import { EmptyView } from '@/components/state-views';
import { DOCUMENTS } from '@/content/documents';
import type { ScreenProps } from '@/utils/navigation-types';

import { DocumentRow } from '../components/document-row';
import { useCatalog, useDownloadedFiles } from '../queries';
import { isShelfId, listShelfDocuments, SHELF_TITLES } from '../shelves';

const VISIBLE_ROW_COUNT = 7;

export function ShelfScreen({ route, navigation }: ScreenProps<'LibraryShelf'>): ReactElement {
  const shelf = route.params?.shelf;
  const catalog = useCatalog();
  const files = useDownloadedFiles().data ?? [];
  const documents = isShelfId(shelf)
    ? listShelfDocuments(shelf)
    : DOCUMENTS.filter(({ id }) => files.some(({ documentId }) => documentId === id));
  const renderedDocuments = useDeferredItems(documents, VISIBLE_ROW_COUNT);

  return (
    <Screen
      title={isShelfId(shelf) ? SHELF_TITLES[shelf] : 'Downloads'}
      refreshing={catalog.isRefetching}
      onRefresh={() => void catalog.refetch()}
    >
      {renderedDocuments.map((libraryDocument) => (
        <DocumentRow key={libraryDocument.id} libraryDocument={libraryDocument} />
      ))}
      {documents.length === 0 && (
        <EmptyView
          title="No downloads yet"
          message="Download a document to read and search all of it without a connection."
          action={{
            label: 'Browse handbooks',
            onPress: () => navigation.setParams({ shelf: 'handbooks' }),
          }}
        />
      )}
    </Screen>
  );
}
