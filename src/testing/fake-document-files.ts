import type { DocumentFiles } from '@/services/document-files';

export function createFakeDocumentFiles(): DocumentFiles {
  const files = new Map<string, Buffer>();
  return {
    listFiles: async () => [...files].map(([name, bytes]) => ({ name, sizeBytes: bytes.length })),
    async appendBytes(name, bytes) {
      files.set(name, Buffer.concat([files.get(name) ?? Buffer.alloc(0), bytes]));
    },
    readText: async (name) => files.get(name)?.toString() ?? '',
    getUri: async (name) => `file:///library/${name}`,
    async deleteFile(name) {
      files.delete(name);
    },
  };
}
