import { createFilePicker, type FilePicker } from '@/services/file-picker';

import { getPreviewSetting } from './preview-settings';

async function loadBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

/** Expo's pickers work in a browser, but expo-file-system cannot read their results. */
const filePicker = createFilePicker({
  readText: async (uri) => (await loadBlob(uri)).text(),
  getSizeBytes: async (uri) => (await loadBlob(uri)).size,
  appendFile: async (form, fieldName, { uri, name }) =>
    form.append(fieldName, await loadBlob(uri), name),
});

export const browserFilePicker: FilePicker = {
  ...filePicker,
  takePhoto: async () =>
    getPreviewSetting('cameraPermission') === 'denied' ? 'denied' : filePicker.takePhoto(),
};
