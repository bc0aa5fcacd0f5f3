import type { DocumentEntry } from '@/content/document-schema';

import {
  createRevisedDocumentOutputs,
  getTextPath,
  type DataSource,
  type JobContext,
  type JobOutputs,
} from '../job';
import { findElements, getText, type MarkupElement } from '../markup/elements';
import {
  listLinkedPages,
  parsePublicationPage,
  splitPublicationEntries,
} from '../markup/publication-entries';

interface Publication {
  fileNamePattern: RegExp;
  parsePage(html: string, pageUrl: string): object[];
}

function parseAimPage(html: string, pageUrl: string): object[] {
  const appendixNumber = /appendix_(\d+)\.html$/.exec(pageUrl)?.[1];
  if (appendixNumber) {
    const { heading, lines } = parsePublicationPage(html);
    return [
      { citation: `AIM Appendix ${appendixNumber}`, heading, url: pageUrl, text: lines.join('\n') },
    ];
  }
  return splitPublicationEntries(html, 'paragraph-title').map(({ start, lines }) => ({
    paragraph: start.attributes.id,
    heading: getText(start).replace(/^\S+ /, ''),
    url: `${pageUrl}#${start.attributes.id}`,
    text: lines.join('\n'),
  }));
}

/** The `dfn` element, or the text before the dash in an entry that has none. */
function getTerm(entry: MarkupElement): string {
  const text =
    getText(...findElements(entry.children, ({ tag }) => tag === 'dfn')) ||
    getText(entry).replace(/[-–−] .*/, '');
  return text.replace(/[-–−]$/, '');
}

function parseGlossaryPage(html: string, pageUrl: string): object[] {
  return splitPublicationEntries(html, 'glossary-term-entry').map(({ start, lines }) => ({
    term: getTerm(start),
    url: `${pageUrl}#${start.attributes.id}`,
    text: [getText(start), ...lines].join('\n'),
  }));
}

const PUBLICATIONS: Partial<Record<string, Publication>> = {
  aim: { fileNamePattern: /^(chap[1-9]\d*_section|appendix)_\d+\.html$/, parsePage: parseAimPage },
  pcg: { fileNamePattern: /^glossary-[a-z]\.html$/, parsePage: parseGlossaryPage },
};

async function importPublication(
  context: JobContext,
  document: DocumentEntry,
  publication: Publication,
): Promise<JobOutputs> {
  const indexHtml = (await context.download(document.url)).toString();
  const records: object[] = [];
  for (const pageUrl of listLinkedPages(indexHtml, document.url, publication.fileNamePattern)) {
    const pageRecords = publication.parsePage(
      (await context.download(pageUrl)).toString(),
      pageUrl,
    );
    records.push(...pageRecords.map((record) => ({ doc: document.doc, ...record })));
  }
  return createRevisedDocumentOutputs(document, records, `Downloaded ${context.today}`);
}

/** The HTML editions of the AIM and the Pilot/Controller Glossary. */
const listJobs: DataSource = (context) =>
  context.documents.flatMap((document) => {
    const publication = PUBLICATIONS[document.id];
    if (!publication) return [];
    return [
      {
        name: document.id,
        mainOutputPath: getTextPath(document),
        run: () => importPublication(context, document, publication),
      },
    ];
  });

export default listJobs;
