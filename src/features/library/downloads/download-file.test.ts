import { createFakeDocumentFiles } from '@/testing/fake-document-files';

import { CHUNK_SIZE_BYTES, downloadFile } from './download-file';
import { computeDownloadStatus, formatFileName, parseStoredFiles } from './stored-files';

const KEY = { documentId: 'phak', kind: 'text' } as const;
const TEXT = 'a'.repeat(CHUNK_SIZE_BYTES) + 'b'.repeat(CHUNK_SIZE_BYTES) + 'end';
const REMOTE_FILE = { version: 'new', sizeBytes: TEXT.length };
const EARLIER_FILE_NAME = formatFileName(KEY, { version: 'old', sizeBytes: 3 });

const fetchRange = async (start: number, end: number) =>
  new TextEncoder().encode(TEXT.slice(start, end + 1)).buffer;
const createFailingFetch = () =>
  jest.fn().mockImplementationOnce(fetchRange).mockRejectedValue(new Error('offline'));

function createDownloadFixture() {
  const documentFiles = createFakeDocumentFiles();
  const options = {
    documentFiles,
    key: KEY,
    remoteFile: REMOTE_FILE,
    signal: new AbortController().signal,
    fetchRange,
    onProgress: jest.fn(),
  };
  return {
    documentFiles,
    download: (overrides = {}) => downloadFile({ ...options, ...overrides }),
    getStatus: async (remoteFile) =>
      computeDownloadStatus(
        parseStoredFiles(await documentFiles.listFiles()),
        KEY,
        remoteFile,
        undefined,
      ),
  };
}

it('reports a failed download as paused at the bytes received', async () => {
  const { download, getStatus } = createDownloadFixture();
  await expect(download({ fetchRange: createFailingFetch() })).rejects.toThrow('offline');
  expect(await getStatus(REMOTE_FILE)).toMatchObject({
    state: 'paused',
    receivedBytes: CHUNK_SIZE_BYTES,
  });
});

it('resumes from the bytes received', async () => {
  const { download, documentFiles } = createDownloadFixture();
  await expect(download({ fetchRange: createFailingFetch() })).rejects.toThrow();
  const resumedFetch = jest.fn(fetchRange);
  await download({ fetchRange: resumedFetch });
  expect(resumedFetch.mock.calls[0][0]).toBe(CHUNK_SIZE_BYTES);
  expect(await documentFiles.readText(formatFileName(KEY, REMOTE_FILE))).toBe(TEXT);
});

it('rejects a response that ignores the range', async () => {
  const { download, documentFiles } = createDownloadFixture();
  await expect(download({ fetchRange: () => fetchRange(0, TEXT.length) })).rejects.toThrow(
    'expected',
  );
  expect(await documentFiles.listFiles()).toEqual([]);
});

it('stores nothing after it is aborted', async () => {
  const { download, documentFiles } = createDownloadFixture();
  await download({ signal: AbortSignal.abort() });
  expect(await documentFiles.listFiles()).toEqual([]);
});

describe('with an earlier edition', () => {
  async function createEarlierEditionFixture() {
    const fixture = createDownloadFixture();
    await fixture.documentFiles.appendBytes(EARLIER_FILE_NAME, Buffer.from('old'));
    return fixture;
  }

  it('reports the download as outdated', async () => {
    expect((await (await createEarlierEditionFixture()).getStatus(REMOTE_FILE)).state).toBe(
      'outdated',
    );
  });

  it('keeps it readable offline when the update fails', async () => {
    const { download, getStatus } = await createEarlierEditionFixture();
    await expect(download({ fetchRange: createFailingFetch() })).rejects.toThrow();
    expect((await getStatus(undefined)).state).toBe('complete');
  });

  it('deletes it once the update is whole', async () => {
    const { download, documentFiles } = await createEarlierEditionFixture();
    await download();
    expect(await documentFiles.listFiles()).toHaveLength(1);
  });
});
