import type { Exporter } from '@/services/exporter';

function downloadFile(fileName: string, mimeType: string, text: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = fileName;
  link.click();
}

/** Downloads what a phone would share. A PDF arrives as the HTML that the phone would print. */
export const browserExporter: Exporter = {
  sharePdf: async ({ fileName, html }) => downloadFile(`${fileName}.html`, 'text/html', html),
  shareTextFile: async ({ fileName, mimeType, text }) => downloadFile(fileName, mimeType, text),
  shareMessage: async (message) => downloadFile('message.txt', 'text/plain', message),
};
