import path from 'node:path';

import type { PDFDocumentProxy, PDFPageProxy } from 'pdfjs-dist';
import sharp from 'sharp';

import { detectPageLabels } from './page-labels';
import { joinTextRuns, type TextRun } from './text-lines';

const MARGIN_RATIO = 0.085;
const FIGURE_LONG_SIDE_PX = 2400;
const FIGURE_QUALITY = 80;

/** A line of a document's JSONL text file. */
export interface PageRecord {
  doc: string;
  page_label: string | null;
  pdf_page: number;
  text: string;
}

export interface PageImage {
  data: Buffer;
  width: number;
  height: number;
}

interface NodeCanvasFactory {
  create(
    width: number,
    height: number,
  ): { canvas: { toBuffer(type: 'image/png'): Buffer }; context: CanvasRenderingContext2D };
}

/** Calls `read` with the parsed PDF and releases it afterward. Rejects when `data` is not a PDF. */
export async function readPdf<Result>(
  data: Buffer,
  read: (pdf: PDFDocumentProxy) => Promise<Result>,
): Promise<Result> {
  const { getDocument, VerbosityLevel } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const packageDirectory = path.dirname(require.resolve('pdfjs-dist/package.json'));
  const loadingTask = getDocument({
    // pdf.js detaches the array that it is given.
    data: new Uint8Array(data),
    standardFontDataUrl: `${packageDirectory}/standard_fonts/`,
    isEvalSupported: false,
    verbosity: VerbosityLevel.ERRORS,
  });
  try {
    return await read(await loadingTask.promise);
  } finally {
    await loadingTask.destroy();
  }
}

async function readTextRuns(page: PDFPageProxy): Promise<TextRun[]> {
  const { items } = await page.getTextContent();
  return items.flatMap((item) =>
    'str' in item
      ? [
          {
            text: item.str,
            x: item.transform[4],
            y: item.transform[5],
            width: item.width,
            fontSize: item.height,
          },
        ]
      : [],
  );
}

export async function extractPageRecords(
  pdf: PDFDocumentProxy,
  doc: string,
): Promise<PageRecord[]> {
  const pages: { text: string; marginText: string }[] = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    const page = await pdf.getPage(pageNumber);
    const [, bottom = 0, , top = 0] = page.view;
    const marginHeight = MARGIN_RATIO * (top - bottom);
    const runs = await readTextRuns(page);
    const marginRuns = runs.filter(({ y }) => y < bottom + marginHeight || y > top - marginHeight);
    pages.push({ text: joinTextRuns(runs), marginText: joinTextRuns(marginRuns) });
    page.cleanup();
  }
  const labels = detectPageLabels(pages.map(({ marginText }) => marginText));
  if (labels.every((label) => label === null))
    throw new Error(`${doc}: no printed page label was found`);
  return pages.map(({ text }, index) => ({
    doc,
    page_label: labels[index] ?? null,
    pdf_page: index + 1,
    text,
  }));
}

/** The whole page as WebP, without its blank margins. */
export async function renderPage(pdf: PDFDocumentProxy, pageNumber: number): Promise<PageImage> {
  const page = await pdf.getPage(pageNumber);
  const { width, height } = page.getViewport({ scale: 1 });
  const viewport = page.getViewport({ scale: FIGURE_LONG_SIDE_PX / Math.max(width, height) });
  const canvasFactory = pdf.canvasFactory as NodeCanvasFactory;
  const { canvas, context } = canvasFactory.create(
    Math.ceil(viewport.width),
    Math.ceil(viewport.height),
  );
  await page.render({ canvasContext: context, viewport }).promise;
  const { data, info } = await sharp(canvas.toBuffer('image/png'))
    .trim()
    .webp({ quality: FIGURE_QUALITY })
    .toBuffer({ resolveWithObject: true });
  page.cleanup();
  return { data, width: info.width, height: info.height };
}
