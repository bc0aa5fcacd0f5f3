import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

/** Hands content to the system's share sheet. */
export interface Exporter {
  sharePdf(document: { fileName: string; html: string }): Promise<void>;
  shareTextFile(file: { fileName: string; mimeType: string; text: string }): Promise<void>;
  shareMessage(message: string): Promise<void>;
}

/** `fileName` can hold a user's title, so path separators and the like are replaced. */
function prepareCacheFile(fileName: string): File {
  const file = new File(Paths.cache, fileName.replace(/[^\w.-]+/g, '-'));
  if (file.exists) file.delete();
  return file;
}

export const deviceExporter: Exporter = {
  async sharePdf({ fileName, html }) {
    const { uri } = await printToFileAsync({ html });
    const file = prepareCacheFile(fileName);
    await new File(uri).move(file);
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
  async shareTextFile({ fileName, mimeType, text }) {
    const file = prepareCacheFile(fileName);
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },
  async shareMessage(message) {
    await Share.share({ message });
  },
};
