import { useNavigation } from '@react-navigation/native';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';

import { Icon } from '@/components/icon';
import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { SectionLabel } from '@/components/section-label';
import { showToast } from '@/components/toast';
import { formatCitationLabel } from '@/content/citations';
import type { DocumentPage, LibraryDocument } from '@/content/document-schema';
import { useServices } from '@/services/services-context';

import { useDownload } from '../downloads/use-download';
import { createPageLink, getOfficialUrl, openOfficialUrl } from '../official-links';
import { formatEdition } from '../shelves';

interface PageLinksProps {
  libraryDocument: LibraryDocument;
  locator: string;
  page: DocumentPage | undefined;
}

export function PageLinks({ libraryDocument, locator, page }: PageLinksProps): ReactElement {
  const navigation = useNavigation();
  const { exporter } = useServices();
  const pdfDownload = useDownload({ documentId: libraryDocument.id, kind: 'pdf' });
  const pdfPage = pdfDownload.state === 'unavailable' ? undefined : page?.pdfPage;

  function sharePage(): void {
    const message = `${formatCitationLabel(libraryDocument, locator)}\n${createPageLink(libraryDocument, locator)}`;
    exporter
      .shareMessage(message)
      .catch(() => showToast({ message: 'Could not share the link.', tone: 'danger' }));
  }

  return (
    <>
      <SectionLabel title="Source" />
      <ListGroup>
        {pdfPage !== undefined && (
          <ListRow
            variant="plain"
            icon="page-facing-up"
            tone="danger"
            title="Original PDF"
            subtitle="This page with its figures"
            onPress={() =>
              navigation.navigate('LibraryPdf', {
                doc: libraryDocument.doc,
                pdfPage: String(pdfPage),
              })
            }
          />
        )}
        <ListRow
          variant="plain"
          icon="classical-building"
          tone="teal"
          title="Open the official copy"
          subtitle={formatEdition(libraryDocument)}
          trailing={<Icon icon={ExternalLink} size={20} />}
          onPress={() => openOfficialUrl(getOfficialUrl(libraryDocument, locator, page))}
        />
        <ListRow
          variant="plain"
          icon="link"
          tone="violet"
          title="Share a link to this page"
          onPress={sharePage}
        />
      </ListGroup>
    </>
  );
}
