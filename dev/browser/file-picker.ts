import { createFilePicker } from '@/services/file-picker';

async function loadBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

/** Expo's pickers work in a browser, but expo-file-system cannot read their results. */
export const browserFilePicker = createFilePicker({
  readText: async (uri) => (await loadBlob(uri)).text(),
  getSizeBytes: async (uri) => (await loadBlob(uri)).size,
  appendFile: async (form, fieldName, { uri, name }) =>
    form.append(fieldName, await loadBlob(uri), name),
});
