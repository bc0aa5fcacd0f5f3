import { type FilePicker, deviceFilePicker } from '@/services/file-picker';

/** expo-document-picker works in a browser, but expo-file-system cannot read its result. */
export const browserFilePicker: FilePicker = {
  ...deviceFilePicker,
  readText: async (file) => (await fetch(file.uri)).text(),
};
