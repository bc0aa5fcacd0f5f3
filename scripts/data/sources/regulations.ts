import { z } from 'zod';

import type { DocumentEntry } from '@/content/document-schema';

import {
  createRevisedDocumentOutputs,
  getTextPath,
  type DataSource,
  type JobContext,
  type JobOutputs,
} from '../job';
import { parseCfrSections } from '../markup/cfr-sections';

const API_URL = 'https://www.ecfr.gov/api/versioner/v1';

const titlesSchema = z.object({
  titles: z.array(z.object({ number: z.number(), up_to_date_as_of: z.string().nullable() })),
});

async function fetchCurrentDate(context: JobContext, titleNumber: number): Promise<string> {
  const { titles } = titlesSchema.parse(
    JSON.parse((await context.download(`${API_URL}/titles.json`)).toString()),
  );
  const date = titles.find(({ number }) => number === titleNumber)?.up_to_date_as_of;
  if (!date) throw new Error(`titles.json has no date for title ${titleNumber}`);
  return date;
}

async function importPart(context: JobContext, document: DocumentEntry): Promise<JobOutputs> {
  const [title, , part] = document.doc.split(' ');
  const date = await fetchCurrentDate(context, Number(title));
  const xml = await context.download(`${API_URL}/full/${date}/title-${title}.xml?part=${part}`);
  const records = parseCfrSections(xml.toString()).map(({ section, name, heading, text }) => ({
    doc: document.doc,
    citation: section ? `${title} CFR § ${section}` : `${title} CFR Part ${part}, ${name}`,
    section,
    heading,
    text,
  }));
  return createRevisedDocumentOutputs(document, records, `eCFR ${date}`);
}

/** The current text of each CFR part, from the eCFR's API. */
const listJobs: DataSource = (context) =>
  context.documents
    .filter(({ shelf }) => shelf === 'regulations')
    .map((document) => ({
      name: document.id,
      mainOutputPath: getTextPath(document),
      run: () => importPart(context, document),
    }));

export default listJobs;
