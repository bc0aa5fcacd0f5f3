import type { DocumentFiles } from '@/services/document-files';

const CACHE_NAME = 'library';

function getFileUrl(name: string): string {
  return `/library-files/${name}`;
}

async function readBlob(name: string): Promise<Blob> {
  const response = await caches.match(getFileUrl(name), { cacheName: CACHE_NAME });
  return response ? response.blob() : new Blob();
}

/** Keeps the files in the browser's Cache Storage, so that they survive a reload. */
export const browserDocumentFiles: DocumentFiles = {
  async listFiles() {
    const requests = await (await caches.open(CACHE_NAME)).keys();
    const names = requests.map(({ url }) => url.slice(url.lastIndexOf('/') + 1));
    return Promise.all(
      names.map(async (name) => ({ name, sizeBytes: (await readBlob(name)).size })),
    );
  },
  async appendBytes(name, bytes) {
    const blob = new Blob([await readBlob(name), bytes]);
    await (await caches.open(CACHE_NAME)).put(getFileUrl(name), new Response(blob));
  },
  readText: async (name) => (await readBlob(name)).text(),
  getUri: async (name) =>
    URL.createObjectURL(new Blob([await readBlob(name)], { type: 'application/pdf' })),
  async deleteFile(name) {
    await (await caches.open(CACHE_NAME)).delete(getFileUrl(name));
  },
};
