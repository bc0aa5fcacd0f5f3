import { fireEvent, screen } from '@testing-library/react-native';

import { Text } from 'react-native';

import { createFakeDocumentFiles } from '@/testing/fake-document-files';
import { renderApp } from '@/testing/render-app';

import { formatFileName } from './downloads/stored-files';
import { CITED_PAGE, createLibraryAssets, UNCITED_PAGE } from './testing/library-fixture';

const pressButton = async (name: string | RegExp) =>
  fireEvent.press(await screen.findByRole('button', { name }));

function renderReader(params = {}, services = {}) {
  return renderApp({
    route: 'LibraryReader',
    params: { doc: '14 CFR 91', locator: '91.155', ...params },
    services: { assets: createLibraryAssets(), ...services },
  });
}

async function createDownloadedFiles() {
  const documentFiles = createFakeDocumentFiles();
  const bytes = Buffer.from(JSON.stringify([CITED_PAGE, UNCITED_PAGE]));
  await documentFiles.appendBytes(
    formatFileName(
      { documentId: '14-cfr-91', kind: 'text' },
      { version: 'one', sizeBytes: bytes.length },
    ),
    bytes,
  );
  return documentFiles;
}

describe('the reader, offline', () => {
  it('highlights the key terms of a cited page', async () => {
    await renderReader({ keyTerms: ['clear of clouds'] });
    expect(await screen.findByTestId('key-term')).toHaveTextContent('Clear of Clouds');
  });

  it('needs a connection for a page that is neither cited nor downloaded', async () => {
    await renderReader({ locator: '91.1607' });
    expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
  });

  it('follows a cross-reference into a downloaded document', async () => {
    await renderReader({}, { documentFiles: await createDownloadedFiles() });
    fireEvent.press(await screen.findByText('§ 91.157'));
    expect(await screen.findByText('Special VFR needs a clearance.')).toBeOnTheScreen();
  });

  it('bookmarks a page', async () => {
    await renderReader();
    await pressButton('Add bookmark');
    expect(await screen.findByRole('button', { name: 'Remove bookmark' })).toBeOnTheScreen();
  });

  it('explains a link to an unknown document', async () => {
    await renderReader({ doc: 'unknown' });
    expect(await screen.findByText('Not in the Library')).toBeOnTheScreen();
  });
});

describe('the reader without FAA data', () => {
  it('shows our study notes and says that they are not the official text', async () => {
    await renderReader({}, { assets: createLibraryAssets(false) });
    expect(await screen.findByText('Stay out of the clouds.')).toBeOnTheScreen();
    expect(screen.getByText(/These are our own notes/)).toBeOnTheScreen();
  });

  it('links to the official copy of the section', async () => {
    const openURL = jest.spyOn(jest.requireMock('expo-linking'), 'openURL').mockResolvedValue(true);
    await renderReader({}, { assets: createLibraryAssets(false) });
    await pressButton(/^Open the official copy/);
    expect(openURL).toHaveBeenCalledWith(
      'https://www.ecfr.gov/current/title-14/part-91/section-91.155',
    );
  });
});

it('searches a downloaded document offline', async () => {
  const services = { assets: createLibraryAssets(), documentFiles: await createDownloadedFiles() };
  await renderApp({ route: 'LibrarySearch', params: { doc: '14 CFR 91' }, services });
  fireEvent.changeText(await screen.findByLabelText('Search 14 CFR 91'), 'clearance');
  expect(await screen.findByRole('button', { name: /^14 CFR 91\.157/ })).toBeOnTheScreen();
});

it('removes a download after confirmation', async () => {
  const documentFiles = await createDownloadedFiles();
  await renderApp({
    route: 'LibraryDocument',
    params: { doc: '14 CFR 91' },
    services: { assets: createLibraryAssets(), documentFiles },
  });
  await pressButton('Remove text');
  await pressButton('Remove');
  expect(await screen.findByText(/^Needs connection to download/)).toBeOnTheScreen();
  expect(await documentFiles.listFiles()).toEqual([]);
});

it('opens a downloaded PDF at the requested page', async () => {
  const documentFiles = createFakeDocumentFiles();
  await documentFiles.appendBytes(
    formatFileName({ documentId: 'wbh', kind: 'pdf' }, { version: 'one', sizeBytes: 4 }),
    Buffer.from('%PDF'),
  );
  const PdfViewer = ({ pageNumber }) => <Text>{`PDF page ${pageNumber}`}</Text>;
  await renderApp({
    route: 'LibraryPdf',
    params: { doc: 'wbh', pdfPage: '20' },
    services: { documentFiles, PdfViewer },
  });
  expect(await screen.findByText('PDF page 20')).toBeOnTheScreen();
});
