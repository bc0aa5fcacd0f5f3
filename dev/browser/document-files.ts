import type { DocumentFiles } from '@/services/document-files';

export const browserDocumentFiles: DocumentFiles = {};
