import type { ReactElement } from 'react';

import { getErrorMessage } from '@/api/errors';
import { ListGroup } from '@/components/list-group';
import { Notice } from '@/components/notice';
import type { LibraryDocument } from '@/content/document-schema';

import { useDownload } from '../downloads/use-download';
import { getOfficialUrl, openOfficialUrl } from '../official-links';
import { useCatalog } from '../queries';
import { DownloadRow } from './download-row';

export function DocumentDownloads({
  libraryDocument,
}: {
  libraryDocument: LibraryDocument;
}): ReactElement {
  const catalog = useCatalog();
  const text = useDownload({ documentId: libraryDocument.id, kind: 'text' });
  const pdf = useDownload({ documentId: libraryDocument.id, kind: 'pdf' });

  if (text.state !== 'unavailable' || pdf.state !== 'unavailable') {
    return (
      <ListGroup>
        {text.state !== 'unavailable' && <DownloadRow kind="text" download={text} />}
        {pdf.state !== 'unavailable' && <DownloadRow kind="pdf" download={pdf} />}
      </ListGroup>
    );
  }
  if (catalog.data) {
    return (
      <Notice
        message="The full text is not in the app. You can read the official copy online."
        action={{ label: 'Open', onPress: () => openOfficialUrl(getOfficialUrl(libraryDocument)) }}
      />
    );
  }
  if (catalog.isPaused) {
    return (
      <Notice
        tone="warning"
        message="Needs connection to download. Pages that your lessons cite open offline."
      />
    );
  }
  if (catalog.error) {
    return (
      <Notice
        tone="danger"
        title="Downloads did not load"
        message={getErrorMessage(catalog.error)}
        action={{ label: 'Retry', onPress: () => void catalog.refetch() }}
      />
    );
  }
  return <Notice tone="neutral" message="Checking for a download…" />;
}
