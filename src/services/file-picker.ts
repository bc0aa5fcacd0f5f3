import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

export interface PickedFile {
  uri: string;
  name: string;
  mimeType: string;
  sizeBytes: number;
}

export interface FilePicker {
  /** Resolves to `undefined` when the user cancels. */
  pickDocument(mimeTypes: string[]): Promise<PickedFile | undefined>;
  readText(file: PickedFile): Promise<string>;
}

export const deviceFilePicker: FilePicker = {
  async pickDocument(mimeTypes) {
    const asset = (await getDocumentAsync({ type: mimeTypes })).assets?.[0];
    if (!asset) return undefined;
    return {
      uri: asset.uri,
      name: asset.name,
      mimeType: asset.mimeType ?? 'application/octet-stream',
      sizeBytes: asset.size ?? new File(asset.uri).size,
    };
  },
  readText: (file) => new File(file.uri).text(),
};
