import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  type ImagePickerAsset,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

/** The server reads photos at this size, so more pixels only slow the upload. */
const MAX_PHOTO_SIZE_PX = 2800;
const JPEG_QUALITY = 0.8;
const UPLOAD_TIMEOUT_MS = 5 * 60_000;

export interface PickedFile {
  uri: string;
  name: string;
  mimeType: string;
  sizeBytes: number;
}

interface UploadRequest {
  url: string;
  headers: Record<string, string>;
  fieldName: string;
  files: readonly PickedFile[];
  signal: AbortSignal;
  onProgress(fraction: number): void;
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
  uploadFiles(request: UploadRequest): Promise<{ status: number; body: string }>;
}

interface FileAccess {
  readText(uri: string): Promise<string>;
  getSizeBytes(uri: string): Promise<number>;
  appendFile(form: FormData, fieldName: string, file: PickedFile): Promise<void>;
}

/** Re-encoding converts HEIC, applies the EXIF orientation and removes the location. */
async function convertToJpeg({ uri, width, height }: ImagePickerAsset): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_PHOTO_SIZE_PX)
    context.resize(width > height ? { width: MAX_PHOTO_SIZE_PX } : { height: MAX_PHOTO_SIZE_PX });
  const image = await context.renderAsync();
  const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  image.release();
  context.release();
  return result.uri;
}

/** Uses XMLHttpRequest because `fetch` reports no upload progress. */
function sendForm(
  form: FormData,
  { url, headers, signal, onProgress }: UploadRequest,
): ReturnType<FilePicker['uploadFiles']> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('POST', url);
    request.timeout = UPLOAD_TIMEOUT_MS;
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.upload.onprogress = ({ loaded, total }) => onProgress(total > 0 ? loaded / total : 0);
    request.onload = () => resolve({ status: request.status, body: request.responseText });
    request.onerror = () => reject(new Error(`POST ${url} got no response`));
    request.ontimeout = () => reject(new Error(`POST ${url} exceeded ${UPLOAD_TIMEOUT_MS} ms`));
    request.onabort = () => reject(new Error(`POST ${url} was aborted`));
    signal.addEventListener('abort', () => request.abort());
    request.send(form);
  });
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
