import { z } from 'zod';

import { idSchema, type BilingualText } from './study-schema';

/** An entry of `content/documents.yaml`. */
export const documentSchema = z.strictObject({
  /** The key that citations use. */
  doc: z.string(),
  /** The key that file names and URLs use. */
  id: idSchema,
  shelf: z.enum(['handbooks', 'aim', 'regulations', 'acs', 'glossary', 'supplements']),
  title: z.string(),
  shortTitle: z.string(),
  edition: z.string(),
  url: z.url(),
  locatorKind: z.enum(['page', 'section', 'paragraph', 'term', 'task']),
  textFile: z.string(),
  /** Content cites the first page of a section, whose text can run on to later pages. */
  citedBySection: z.literal(true).optional(),
  superseded: z.literal(true).optional(),
  /** Title by the locator's part before the first hyphen. */
  chapters: z.record(z.string(), z.string()).optional(),
});

export type DocumentEntry = z.infer<typeof documentSchema>;

/** The official text at one locator: a printed page, CFR section, AIM paragraph, term or task. */
export interface DocumentPage {
  locator: string;
  /** Present when the page boundaries are unknown and the text can run to this printed page. */
  endLocator?: string;
  heading?: string;
  /** 1-based index in the official PDF. */
  pdfPage?: number;
  url?: string;
  /** One paragraph a line. `### ` starts a heading, `|` a table row, and two spaces indent. */
  text: string;
}

export type LibraryDocument = Omit<DocumentEntry, 'textFile'>;

export type ContentsEntry = Pick<DocumentPage, 'locator' | 'endLocator' | 'heading'>;

export interface LibraryNote {
  locator: string;
  heading: BilingualText;
  text: BilingualText;
}

/** The part of a document that ships in the app. */
export interface BundledDocument {
  /** Whether the app was built with this document's official text. */
  hasOfficialText: boolean;
  /** Every locator in reading order, or only the cited ones without the official text. */
  contents: ContentsEntry[];
  citedPages: DocumentPage[];
  notes: LibraryNote[];
}
