import type { DocumentEntry, DocumentPage } from './document-schema';

export type PageBlock =
  | { type: 'heading' | 'caption' | 'figureLabels'; text: string }
  | { type: 'paragraph'; text: string; indentLevel: number; marker?: string }
  | { type: 'tableRow'; text: string; cells: string[]; isFirst: boolean; isLast: boolean };

const MAX_INDENT_LEVEL = 4;
const MAX_HEADING_LENGTH = 70;
const MIN_PROSE_LENGTH = 100;
const MIN_FIGURE_LABEL_COUNT = 4;

const MARKER = String.raw`\(\w{1,5}\)|[a-z]\.|\d{1,2}\.|[•▪]|[A-Z]{2}\.[IVX]+\.[A-Z]\.[KRS]\d+[a-z]?`;
const MARKED_LINE_PATTERN = new RegExp(String.raw`^(${MARKER})\s+(.+)`);
const LONE_MARKER_PATTERN = new RegExp(`^(${MARKER})$`);
const CAPTION_PATTERN = /^((Figure|Table) [A-Z\d]+-\d+\w?\.|(FIG|TBL) \d)/;
const SENTENCE_END_PATTERN = /[.:;?!)\]”"]$/;
const ACS_HEADING_PATTERN = /^(Area of Operation [IVX]+|Task [A-Z])\./;
const IMAGE_PATTERN = /\[image: [^\]]*\]/g;

function continuesLine(line: string, previousLine: string, isStandard: boolean): boolean {
  if (LONE_MARKER_PATTERN.test(previousLine)) return true;
  if (MARKED_LINE_PATTERN.test(line) || LONE_MARKER_PATTERN.test(line)) return false;
  if (previousLine.startsWith('### ') || /[.:]$/.test(previousLine)) return false;
  // In an ACS every new paragraph starts with a code or a label, so a capital proves nothing.
  const isWrappedElement =
    isStandard &&
    previousLine.length >= MIN_PROSE_LENGTH &&
    !/^\w+:/.test(line) &&
    !ACS_HEADING_PATTERN.test(line);
  return (
    /^[a-z(]/.test(line) ||
    isWrappedElement ||
    (previousLine === 'Risk' && line.startsWith('Management:'))
  );
}

/** Rejoins what PDF extraction split: a marker from its text, and a sentence across lines. */
function joinWrappedLines(lines: string[], isStandard: boolean): string[] {
  const joinedLines: string[] = [];
  for (const line of lines) {
    const previousLine = joinedLines.at(-1);
    if (previousLine && continuesLine(line, previousLine, isStandard)) {
      const separator = /\w-$/.test(previousLine) ? '' : ' ';
      joinedLines[joinedLines.length - 1] = previousLine + separator + line;
    } else {
      joinedLines.push(line);
    }
  }
  return joinedLines;
}

function parseLine(line: string, index: number, lines: string[]): PageBlock {
  const text = line.trim();
  if (text.startsWith('### ')) return { type: 'heading', text: text.slice(4) };
  if (CAPTION_PATTERN.test(text)) return { type: 'caption', text };
  if (text.startsWith('|')) {
    const isRow = (otherIndex: number): boolean =>
      lines[otherIndex]?.trim().startsWith('|') ?? false;
    const cells = text
      .replace(/^\||\|$/g, '')
      .split('|')
      .map((cell) => cell.trim());
    return {
      type: 'tableRow',
      text: cells.join(' '),
      cells,
      isFirst: !isRow(index - 1),
      isLast: !isRow(index + 1),
    };
  }
  const indentLevel = Math.min(MAX_INDENT_LEVEL, Math.floor(line.search(/\S/) / 2));
  const [, marker, markedText] = MARKED_LINE_PATTERN.exec(text) ?? [];
  return { type: 'paragraph', text: markedText ?? text, indentLevel, marker };
}

function isShortLine(block: PageBlock | undefined): boolean {
  return block?.type === 'paragraph' && !block.marker && block.text.length < MIN_PROSE_LENGTH;
}

function isTitleLike({ text }: PageBlock): boolean {
  const endsLikeTitle = !SENTENCE_END_PATTERN.test(text) || /\([A-Z]+s?\)$/.test(text);
  return (
    text.length <= MAX_HEADING_LENGTH &&
    endsLikeTitle &&
    /^(\d+(\.\d+)+ )?[A-Z][A-Za-z]/.test(text) &&
    !/[,=]| (?!(an?|and|as|at|by|for|from|in|of|on|or|the|to|with|vs\.?) )[a-z]/.test(text)
  );
}

/** A title-case line directly above prose, or above another heading, is a heading. */
function markHeadings(blocks: PageBlock[]): PageBlock[] {
  return blocks.map((block, index) => {
    const nextBlock = blocks[index + 1];
    const precedesProse = nextBlock?.type === 'paragraph' && !isShortLine(nextBlock);
    return isShortLine(block) && isTitleLike(block) && precedesProse
      ? { type: 'heading', text: block.text }
      : block;
  });
}

/** A run of short lines, mostly not sentences, is the flattened text of a figure or table. */
function groupFigureLabels(blocks: PageBlock[]): PageBlock[] {
  const groupedBlocks: PageBlock[] = [];
  let run: PageBlock[] = [];
  const flushRun = (): void => {
    const labelCount = run.filter(({ text }) => !SENTENCE_END_PATTERN.test(text)).length;
    if (labelCount >= MIN_FIGURE_LABEL_COUNT) {
      groupedBlocks.push({ type: 'figureLabels', text: run.map(({ text }) => text).join(' · ') });
    } else {
      groupedBlocks.push(...run);
    }
    run = [];
  };
  for (const block of blocks) {
    if (isShortLine(block)) {
      run.push(block);
    } else {
      flushRun();
      groupedBlocks.push(block);
    }
  }
  flushRun();
  return groupedBlocks;
}

function removeRepeatedHeadings(blocks: PageBlock[]): PageBlock[] {
  return blocks.filter(
    ({ text }, index) => blocks[index - 1]?.type !== 'heading' || blocks[index - 1]?.text !== text,
  );
}

/** Splits a page's text into the blocks that the reader draws. */
export function parsePageBlocks(
  page: DocumentPage,
  { locatorKind, shelf }: Pick<DocumentEntry, 'locatorKind' | 'shelf'>,
): PageBlock[] {
  const lines = page.text
    .replace(IMAGE_PATTERN, '')
    .split('\n')
    .filter(
      (line) =>
        line.trim() !== '' && line.trim() !== page.locator && !/^\s*\|[-| :]+\|$/.test(line),
    );
  // Only text extracted from a PDF needs its structure inferred.
  if (locatorKind !== 'page') return lines.map(parseLine);
  const blocks = joinWrappedLines(
    lines.map((line) => line.trim().replace(/\s+/g, ' ')),
    shelf === 'acs',
  ).map(parseLine);
  if (shelf === 'acs') {
    return removeRepeatedHeadings(
      blocks.map((block) =>
        ACS_HEADING_PATTERN.test(block.text) ? { type: 'heading', text: block.text } : block,
      ),
    );
  }
  return groupFigureLabels(markHeadings(removeRepeatedHeadings(blocks)));
}
