import type { LibraryDocument } from '@/content/document-schema';
import { DOCUMENTS } from '@/content/documents';

export const SHELF_TITLES = {
  handbooks: 'Handbooks',
  aim: 'Aeronautical Information Manual',
  regulations: 'Regulations',
  acs: 'Certification standards',
  glossary: 'Glossary',
};

export type ShelfId = keyof typeof SHELF_TITLES;

/** Testing supplements and superseded editions open from a citation but are not on a shelf. */
export const SHELVED_DOCUMENTS = DOCUMENTS.filter(
  ({ shelf, superseded }) => shelf in SHELF_TITLES && !superseded,
);

export function listShelfDocuments(shelf: ShelfId): LibraryDocument[] {
  return SHELVED_DOCUMENTS.filter((entry) => entry.shelf === shelf);
}

/** "FAA-H-8083-25C · 2023", or only the edition where the citation key adds nothing. */
export function formatEdition({ doc, edition, shelf }: LibraryDocument): string {
  const showsKey = shelf === 'regulations' || (doc.startsWith('FAA-') && doc !== edition);
  return showsKey ? `${doc} · ${edition}` : edition;
}

export function isShelfId(value: string | undefined): value is ShelfId {
  return Object.keys(SHELF_TITLES).includes(value ?? '');
}
