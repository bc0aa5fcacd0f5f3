import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

// iOS ignores the size and margins of `@page`, so they are passed as options, in points.
const PORTRAIT_PAGE = { width: 612, height: 792 };
const LANDSCAPE_PAGE = { width: 792, height: 612 };
const PAGE_MARGINS = { top: 28, right: 28, bottom: 28, left: 28 };

/** Hands content to the system's share sheet. */
export interface Exporter {
  sharePdf(document: { fileName: string; html: string; isLandscape?: boolean }): Promise<void>;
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
  async sharePdf({ fileName, html, isLandscape }) {
    const { uri } = await printToFileAsync({
      html,
      ...(isLandscape ? LANDSCAPE_PAGE : PORTRAIT_PAGE),
      margins: PAGE_MARGINS,
    });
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
