import type { ReactElement } from 'react';
import Pdf from 'react-native-pdf';

import type { PdfViewerProps } from './pdf-viewer';

/** react-native-pdf breaks a web bundle, so only the production entry imports this file. */
export function DevicePdfViewer({ uri, pageNumber, onError }: PdfViewerProps): ReactElement {
  return (
    <Pdf
      source={{ uri }}
      page={pageNumber}
      onError={onError}
      trustAllCerts={false}
      style={{ flex: 1 }}
    />
  );
}
