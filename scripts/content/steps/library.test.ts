import {
  compileFixture,
  createDocumentEntry,
  createQuestion,
  formatLines,
} from '../testing/content-fixture';

const BUNDLE_PATH = 'app/data/library/14-cfr-91.data';
const listLocators = (pages) => pages.map(({ locator }) => locator);

it('bundles only the cited pages', async () => {
  const { readOutput } = await compileFixture();
  expect(listLocators(readOutput(BUNDLE_PATH).citedPages)).toEqual(['91.151']);
});

it('gives the server every page', async () => {
  const { readOutput } = await compileFixture();
  expect(listLocators(readOutput('server/library/14-cfr-91/pages.json'))).toEqual([
    '91.151',
    '91.153',
  ]);
});

it('bundles the study notes and no text without FAA data', async () => {
  const bundle = (await compileFixture({ hasFaaData: false })).readOutput(BUNDLE_PATH);
  expect(bundle).toMatchObject({
    hasOfficialText: false,
    citedPages: [],
    contents: [{ locator: '91.151', heading: 'Reserve' }],
  });
});

it('shows the edition that data:fetch recorded', async () => {
  const { readOutput } = await compileFixture({
    files: { 'data/faa/part-91.jsonl.edition': 'eCFR 2027-01-08' },
  });
  expect(readOutput('app/documents.json')[0].edition).toBe('eCFR 2027-01-08');
});

it("moves a citation of a section's first page to the PDF page with its key terms", async () => {
  const handbook = createDocumentEntry({
    doc: 'AFH',
    id: 'afh',
    shortTitle: 'AFH',
    locatorKind: 'page',
    citedBySection: true,
    textFile: 'afh.jsonl',
  });
  const { readOutput } = await compileFixture({
    questions: [
      createQuestion('extra', { source: { doc: 'AFH', locator: '9-1', keyTerms: ['round out'] } }),
    ],
    files: {
      'content/documents.yaml': [createDocumentEntry(), handbook],
      'data/faa/afh.jsonl': formatLines(
        { page_label: '9-1', pdf_page: 1, text: 'The final approach.' },
        { page_label: '9-2', pdf_page: 2, text: 'The round out.' },
      ),
    },
  });
  expect(readOutput('app/data/courses/private-airplane.data').questions.extra.source.label).toBe(
    'AFH page 9-2',
  );
});
