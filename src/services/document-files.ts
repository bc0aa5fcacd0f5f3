import { Directory, File, Paths } from 'expo-file-system';

export interface StoredFile {
  name: string;
  sizeBytes: number;
}

/** The flat directory of downloaded Library documents, shared by every account on the device. */
export interface DocumentFiles {
  listFiles(): Promise<StoredFile[]>;
  /** Creates the file when it does not exist. */
  appendBytes(name: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  readText(name: string): Promise<string>;
  getUri(name: string): Promise<string>;
  deleteFile(name: string): Promise<void>;
}

function openDirectory(): Directory {
  const directory = new Directory(Paths.document, 'library');
  directory.create({ idempotent: true });
  return directory;
}

export const deviceDocumentFiles: DocumentFiles = {
  listFiles: async () =>
    openDirectory()
      .list()
      .flatMap((entry) =>
        entry instanceof File ? [{ name: entry.name, sizeBytes: entry.size }] : [],
      ),
  async appendBytes(name, bytes) {
    const file = new File(openDirectory(), name);
    if (!file.exists) file.create();
    file.write(bytes, { append: true });
  },
  readText: (name) => new File(openDirectory(), name).text(),
  getUri: async (name) => new File(openDirectory(), name).uri,
  deleteFile: async (name) => new File(openDirectory(), name).delete(),
};
