import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { EmptyView } from '@/components/state-views';
import type { PdfViewerProps } from '@/services/pdf-viewer';

/** The dev entry cannot import react-native-pdf, which breaks the preview's bundle. */
export function PdfViewerStandIn({ uri, pageNumber, onError }: PdfViewerProps): ReactElement {
  if (Platform.OS === 'web') {
    return <iframe title="PDF" src={`${uri}#page=${pageNumber}`} style={{ flex: 1, border: 0 }} />;
  }
  return (
    <EmptyView
      title={`PDF page ${pageNumber}`}
      message="The in-app PDF viewer is part of the production entry."
      action={{ label: 'Open in another app', onPress: () => void openURL(uri).catch(onError) }}
    />
  );
}
