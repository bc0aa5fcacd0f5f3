import { execFile } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

import { zipSync } from 'fflate';

import { resolveReferenceDirectory } from '../content/paths';
import { createDirectory } from '../content/testing/content-fixture';
import { createPdf } from './testing/create-pdf';

const referenceDirectory = path.join(resolveReferenceDirectory(), 'faa');
const ACS_FILE = 'acs/instrument_rating_airplane_acs_8';
const describeWithFaaData = existsSync(`${referenceDirectory}/${ACS_FILE}.pdf`)
  ? describe
  : describe.skip;

const readLines = (file: string) =>
  readFileSync(file, 'utf8')
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));

/** Runs data:fetch against a loopback mirror that answers a URL containing a key of `responses`. */
async function runFetch(dataDirectory: string, args: string[], responses: Record<string, unknown>) {
  const requestedUrls: string[] = [];
  const mirror = createServer((request, response) => {
    requestedUrls.push(request.url);
    const [, body] = Object.entries(responses).find(([key]) => request.url.includes(key)) ?? [];
    if (typeof body === 'function') body(response);
    else response.writeHead(body ? 200 : 404).end(body);
  });
  await new Promise((resolve) => mirror.listen(0, '127.0.0.1', resolve));
  const env = {
    ...process.env,
    REFERENCE_DATA_DIR: dataDirectory,
    DATA_MIRROR_URL: `http://127.0.0.1:${mirror.address().port}`,
  };
  const exitCode = await new Promise((resolve) =>
    execFile(
      process.execPath,
      ['--import', 'tsx', 'scripts/data/fetch.ts', ...args],
      { env },
      (error) => resolve(error?.code ?? 0),
    ),
  );
  mirror.close();
  return { exitCode, requestedUrls };
}

describeWithFaaData('the PDF of an ACS', () => {
  const dataDirectory = createDirectory();
  beforeAll(() =>
    runFetch(dataDirectory, ['instrument-airplane-acs'], {
      '.pdf': readFileSync(`${referenceDirectory}/${ACS_FILE}.pdf`),
    }),
  );

  it('gets the printed page labels', () => {
    const listLabels = (directory: string) =>
      readLines(`${directory}/${ACS_FILE}.jsonl`).map(
        ({ page_label }) => Number(page_label) || null,
      );
    expect(listLabels(`${dataDirectory}/faa`)).toEqual(listLabels(referenceDirectory));
  });

  it('yields every element code with its page', () => {
    const listCodes = (directory: string) =>
      JSON.parse(readFileSync(`${directory}/acs-codes.json`, 'utf8')).flatMap(
        ({ doc, code, page_label }) => (doc === 'FAA-S-ACS-8C' ? [`${code} ${page_label}`] : []),
      );
    expect(listCodes(`${dataDirectory}/faa`)).toEqual(listCodes(referenceDirectory));
  });
});

it("renders a supplement's figures as images", async () => {
  const dataDirectory = createDirectory();
  const pdf = createPdf([{ text: 'Figure 1. Lift Vector.', label: '2-1' }]);
  await runFetch(dataDirectory, ['ct-8080-2h'], { '.pdf': pdf });
  const [figure] = JSON.parse(
    readFileSync(`${dataDirectory}/faa/supplements/figures.json`, 'utf8'),
  );
  expect(figure).toMatchObject({
    doc: 'FAA-CT-8080-2H',
    kind: 'figure',
    number: '1',
    title: 'Lift Vector',
  });
  expect(readFileSync(`${dataDirectory}/faa/${figure.file}`).toString('ascii', 8, 12)).toBe('WEBP');
});

it('imports the other sources when one fails', async () => {
  const dataDirectory = createDirectory();
  const { exitCode } = await runFetch(dataDirectory, ['cifp', '14-cfr-91'], {
    'titles.json': JSON.stringify({ titles: [{ number: 14, up_to_date_as_of: '2027-01-08' }] }),
    '2027-01-08/title-14.xml?part=91':
      '<DIV8 N="91.3" TYPE="SECTION"><HEAD>§ 91.3 Authority.</HEAD><P>Text.</P></DIV8>',
  });
  expect(exitCode).toBe(1);
  expect(readLines(`${dataDirectory}/faa/cfr/14-cfr-091.jsonl`)).toMatchObject([
    { section: '91.3', text: 'Text.' },
  ]);
});

it('unpacks the CIFP, and does not download it again', async () => {
  const dataDirectory = createDirectory();
  const { requestedUrls } = await runFetch(dataDirectory, ['cifp'], {
    '.zip': zipSync({ FAACIFP18: new TextEncoder().encode('HDR01') }),
  });
  const [cycleDate] = /\d{6}/.exec(requestedUrls[0]);
  expect(
    gunzipSync(readFileSync(`${dataDirectory}/navdata/cifp/FAACIFP18_${cycleDate}.gz`)).toString(),
  ).toBe('HDR01');
  expect(await runFetch(dataDirectory, ['cifp'], {})).toEqual({ exitCode: 0, requestedUrls: [] });
});

it.each([
  [
    'is cut short',
    (response) =>
      response.writeHead(200, { 'Content-Length': 1000 }).write('%PDF', () => response.destroy()),
  ],
  ['is not a PDF', '<html>Maintenance</html>'],
])('keeps the earlier copy when a download %s', async (_, response) => {
  const textPath = 'faa/handbooks/phak-25c.pages.jsonl';
  const dataDirectory = createDirectory({ [textPath]: 'earlier' });
  const { exitCode } = await runFetch(dataDirectory, ['phak', '--refresh'], { '.pdf': response });
  expect(exitCode).toBe(1);
  expect(readFileSync(path.join(dataDirectory, textPath), 'utf8')).toBe('earlier');
});
