export interface FigureCaption {
  kind: 'figure' | 'legend';
  number: string;
  title: string;
  pdfPage: number;
}

const CAPTION_PATTERN = /(?:^|\s)(Figure|Legend) (\d+[A-Z]?)\.\s*[—–-]?\s*(.*)/gi;
/** A page with more captions than this is the table of contents. */
const MAX_CAPTIONS_PER_PAGE = 6;

/** The page of each numbered figure and legend in a testing supplement. */
export function findFigureCaptions(pages: { pdf_page: number; text: string }[]): FigureCaption[] {
  const captions = new Map<string, FigureCaption>();
  for (const { pdf_page: pdfPage, text } of pages) {
    const matches = [...text.matchAll(CAPTION_PATTERN)];
    if (matches.length > MAX_CAPTIONS_PER_PAGE || /(\. ?){5}/.test(text)) continue;
    for (const [, word = '', number = '', title = ''] of matches) {
      const kind = word.toLowerCase() === 'legend' ? 'legend' : 'figure';
      const key = `${kind} ${number}`;
      if (!captions.has(key))
        captions.set(key, { kind, number, title: title.replace(/\.$/, ''), pdfPage });
    }
  }
  return [...captions.values()];
}
