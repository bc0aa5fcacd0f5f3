export type DocumentFiles = object;

export const deviceDocumentFiles: DocumentFiles = {};
