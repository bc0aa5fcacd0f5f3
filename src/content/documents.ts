import documents from '@generated/documents.json';

import type { LibraryDocument } from './document-schema';

// The compiler validated the list; TypeScript widens the enum fields of a JSON import.
export const DOCUMENTS = documents as unknown as LibraryDocument[];

/** Finds a document by its citation key (`14 CFR 91`) or its ID (`14-cfr-91`). */
export function findDocument(docOrId: string): LibraryDocument | undefined {
  return DOCUMENTS.find(({ doc, id }) => doc === docOrId || id === docOrId);
}
