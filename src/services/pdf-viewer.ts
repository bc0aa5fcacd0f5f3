import type { ComponentType } from 'react';

export interface PdfViewerProps {
  uri: string;
  /** 1-based. */
  pageNumber: number;
  onError(error: unknown): void;
}

export type PdfViewerComponent = ComponentType<PdfViewerProps>;
