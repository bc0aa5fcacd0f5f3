/** A run of text on a page, in PDF points from the bottom left corner. */
export interface TextRun {
  text: string;
  x: number;
  y: number;
  width: number;
  fontSize: number;
}

const MIN_WRAPPED_LINE_LENGTH = 40;
const MAX_LINE_SPACING_RATIO = 1.45;
const MIN_WORD_GAP_RATIO = 0.15;
const LIST_ITEM_PATTERN =
  /^([•▪]|\([a-z\d]{1,4}\)\s|\d{1,2}\.\s|[a-z]\.\s|[A-Z]{2}\.[IVX]+\.[A-Z]\.)/;

function mergeRunsIntoLines(runs: TextRun[]): TextRun[] {
  const lines: TextRun[] = [];
  for (const run of runs.filter(({ text }) => text.trim() !== '')) {
    const line = lines.at(-1);
    // The tolerance keeps subscripts and superscripts on their line.
    if (line && Math.abs(line.y - run.y) < 0.6 * Math.max(line.fontSize, run.fontSize)) {
      const gap = Math.abs(run.x - (line.x + line.width));
      line.text += (gap > MIN_WORD_GAP_RATIO * run.fontSize ? ' ' : '') + run.text;
      line.width = run.x + run.width - line.x;
    } else {
      lines.push({ ...run });
    }
  }
  return lines.map((line) => ({ ...line, text: line.text.replace(/\s+/g, ' ').trim() }));
}

function isWrappedLine(line: TextRun, previousLine: TextRun): boolean {
  const spacing = previousLine.y - line.y;
  return (
    previousLine.text.length >= MIN_WRAPPED_LINE_LENGTH &&
    Math.abs(previousLine.fontSize - line.fontSize) < 0.5 &&
    spacing > 0 &&
    spacing < MAX_LINE_SPACING_RATIO * line.fontSize &&
    !LIST_ITEM_PATTERN.test(line.text)
  );
}

/** The page's text with one paragraph a line, in the order that the PDF draws it. */
export function joinTextRuns(runs: TextRun[]): string {
  const lines = mergeRunsIntoLines(runs);
  return lines
    .map((line, index) => {
      const previousLine = lines[index - 1];
      if (!previousLine) return line.text;
      if (!isWrappedLine(line, previousLine)) return `\n${line.text}`;
      return /\w[-/]$/.test(previousLine.text) ? line.text : ` ${line.text}`;
    })
    .join('');
}
