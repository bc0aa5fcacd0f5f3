import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import {
  type ImagePickerAsset,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { convertToJpeg } from './convert-to-jpeg';
import { type FormRequest, type FormResponse, sendForm } from './send-form';

export interface PickedFile {
  uri: string;
  name: string;
  mimeType: string;
  sizeBytes: number;
}

interface UploadRequest extends FormRequest {
  fieldName: string;
  files: readonly PickedFile[];
}

export interface FilePicker {
  /** Resolves to `undefined` when the user cancels. */
  pickDocument(mimeTypes: string[]): Promise<PickedFile | undefined>;
  /** Resolves to upright JPEG files in the order of selection, or none when the user cancels. */
  pickPhotos(maxCount: number): Promise<PickedFile[]>;
  /** Resolves like `pickPhotos`, or to `denied` without the camera permission. */
  takePhoto(): Promise<PickedFile[] | 'denied'>;
  readText(file: PickedFile): Promise<string>;
  /** Posts `files` as multipart/form-data. Rejects only when there is no response. */
  uploadFiles(request: UploadRequest): Promise<FormResponse>;
}

interface FileAccess {
  readText(uri: string): Promise<string>;
  getSizeBytes(uri: string): Promise<number>;
  appendFile(form: FormData, fieldName: string, file: PickedFile): Promise<void>;
}

export function createFilePicker(access: FileAccess): FilePicker {
  async function preparePhotos(assets: ImagePickerAsset[] | null): Promise<PickedFile[]> {
    const files: PickedFile[] = [];
    // Sequential, because each decoded photo takes tens of megabytes.
    for (const asset of assets ?? []) {
      const uri = await convertToJpeg(asset);
      const sizeBytes = await access.getSizeBytes(uri);
      files.push({ uri, name: 'Photographed checklist.jpg', mimeType: 'image/jpeg', sizeBytes });
    }
    return files;
  }

  return {
    async pickDocument(mimeTypes) {
      const asset = (await getDocumentAsync({ type: mimeTypes })).assets?.[0];
      if (!asset) return undefined;
      return {
        uri: asset.uri,
        name: asset.name,
        mimeType: asset.mimeType ?? 'application/octet-stream',
        sizeBytes: asset.size ?? (await access.getSizeBytes(asset.uri)),
      };
    },
    async pickPhotos(maxCount) {
      const { assets } = await launchImageLibraryAsync({
        allowsMultipleSelection: true,
        orderedSelection: true,
        selectionLimit: maxCount,
      });
      return preparePhotos(assets);
    },
    async takePhoto() {
      const { granted } = await requestCameraPermissionsAsync();
      return granted ? preparePhotos((await launchCameraAsync()).assets) : 'denied';
    },
    readText: (file) => access.readText(file.uri),
    async uploadFiles(request) {
      const form = new FormData();
      for (const file of request.files) await access.appendFile(form, request.fieldName, file);
      return sendForm(form, request);
    },
  };
}

export const deviceFilePicker = createFilePicker({
  readText: (uri) => new File(uri).text(),
  getSizeBytes: async (uri) => new File(uri).size,
  async appendFile(form, fieldName, { uri, name, mimeType }) {
    // React Native streams a part of this shape from disk; the DOM types know only Blob.
    form.append(fieldName, { uri, name, type: mimeType } as unknown as Blob);
  },
});
