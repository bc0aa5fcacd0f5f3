import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { ListGroup } from '@/components/list-group';
import { Screen } from '@/components/screen';
import { EmptyView, LoadingView } from '@/components/state-views';
import type { LibraryDocument } from '@/content/document-schema';
import { findDocument } from '@/content/documents';
import { useServices } from '@/services/services-context';
import type { ScreenProps } from '@/utils/navigation-types';

import { DocumentDownloads } from '../components/document-downloads';
import { DownloadRow } from '../components/download-row';
import { findCompleteFile, type FileKey } from '../downloads/stored-files';
import { useDownload } from '../downloads/use-download';
import { useDownloadedFiles, useStoredFileUri } from '../queries';
import { UnknownDocumentScreen } from './unknown-document-screen';

function PdfContent({
  libraryDocument,
  pageNumber,
}: {
  libraryDocument: LibraryDocument;
  pageNumber: number;
}): ReactElement {
  const { PdfViewer } = useServices();
  const [hasViewerFailed, setHasViewerFailed] = useState(false);
  const key: FileKey = { documentId: libraryDocument.id, kind: 'pdf' };
  const download = useDownload(key);
  const files = useDownloadedFiles();
  const uri = useStoredFileUri(findCompleteFile(files.data ?? [], key)?.name);

  function removeUnreadableFile(): void {
    download.remove();
    setHasViewerFailed(false);
  }

  if (files.isLoading || uri.isLoading) return <LoadingView />;
  if (hasViewerFailed || uri.isError) {
    return (
      <EmptyView
        pose="sad"
        title="This PDF will not open"
        message="Remove the file, then download it again."
        action={{ label: 'Remove the file', onPress: removeUnreadableFile }}
      />
    );
  }
  if (uri.data)
    return (
      <PdfViewer uri={uri.data} pageNumber={pageNumber} onError={() => setHasViewerFailed(true)} />
    );
  return (
    <View className="flex-1 px-4 pb-4">
      <EmptyView
        title="See the page as printed"
        message="Download the PDF once. It then opens at your page, even offline."
      />
      {download.state === 'unavailable' ? (
        <DocumentDownloads libraryDocument={libraryDocument} />
      ) : (
        <ListGroup>
          <DownloadRow kind="pdf" download={download} />
        </ListGroup>
      )}
    </View>
  );
}

export function PdfScreen({ route }: ScreenProps<'LibraryPdf'>): ReactElement {
  const libraryDocument = findDocument(route.params?.doc ?? '');
  if (!libraryDocument) return <UnknownDocumentScreen />;
  return (
    <Screen title={libraryDocument.shortTitle} scroll={false} padded={false}>
      <PdfContent
        libraryDocument={libraryDocument}
        pageNumber={Number(route.params.pdfPage) || 1}
      />
    </Screen>
  );
}
