import { File, Paths } from 'expo-file-system';

/** Where the pickers, the image resizer and the PDF printer leave their copies. */
const PERSONAL_DIRECTORY_NAMES = ['DocumentPicker', 'ImagePicker', 'ImageManipulator', 'Print'];
/** expo-asset unpacks the app's own content into the cache, and keeps using it until a restart. */
const BUNDLED_ASSET_PREFIX = 'ExponentAsset-';

export interface CachedFiles {
  /** Deletes the cached copies of files that the user picked or exported. */
  deletePersonalFiles(): Promise<void>;
}

async function deletePersonalFiles(): Promise<void> {
  for (const entry of Paths.cache.list()) {
    const isPersonal =
      entry instanceof File
        ? !entry.name.startsWith(BUNDLED_ASSET_PREFIX)
        : PERSONAL_DIRECTORY_NAMES.includes(entry.name);
    if (isPersonal) entry.delete();
  }
}

export const deviceCachedFiles: CachedFiles = { deletePersonalFiles };
