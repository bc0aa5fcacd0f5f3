import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/list-row';
import { Text } from '@/components/text';
import type { LibraryDocument } from '@/content/document-schema';

import { describeDownload } from '../downloads/download-labels';
import { useDownload } from '../downloads/use-download';
import { formatEdition } from '../shelves';
import { DocumentCover } from './document-cover';

export function DocumentRow({
  libraryDocument,
}: {
  libraryDocument: LibraryDocument;
}): ReactElement {
  const navigation = useNavigation();
  const download = useDownload({ documentId: libraryDocument.id, kind: 'text' });
  return (
    <ListRow
      leading={<DocumentCover libraryDocument={libraryDocument} width={48} />}
      title={libraryDocument.title}
      subtitle={formatEdition(libraryDocument)}
      onPress={() => navigation.navigate('LibraryDocument', { doc: libraryDocument.doc })}
    >
      {download.state !== 'unavailable' && (
        <Text
          variant="caption"
          weight="bold"
          tone={download.state === 'complete' ? 'success' : 'primary'}
        >
          {describeDownload(download)}
        </Text>
      )}
    </ListRow>
  );
}
