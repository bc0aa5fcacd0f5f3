import {
  findElements,
  formatTableRows,
  getText,
  parseMarkup,
  type MarkupElement,
} from './elements';

export interface CfrRecord {
  /** Null for an appendix or a special regulation. */
  section: string | null;
  /** The part after "14 CFR Part 91, " for a record without a section number. */
  name: string;
  heading: string;
  text: string;
}

const PARAGRAPH_TAG_PATTERN = /^(p|pspace|fp(-\w+)?|hd\d|hed)$/;
const ROMAN_NUMERAL_PATTERN = /^[ivx]+$/;

/** The CFR nests (a), (1), (i), (A). A marker such as (i) is a letter only directly after (h). */
function getMarkerLevel(
  marker: string,
  lastLetter: string,
  nextMarker: string | undefined,
): number {
  if (/^\d+$/.test(marker)) return 1;
  if (/^[A-Z]+$/.test(marker)) return 3;
  if (!ROMAN_NUMERAL_PATTERN.test(marker)) return 0;
  const followsLastLetter =
    marker.length === 1 && marker.charCodeAt(0) === lastLetter.charCodeAt(0) + 1;
  return followsLastLetter && nextMarker !== `${marker}i` ? 0 : 2;
}

function indentParagraphs(lines: string[]): string[] {
  const markers = lines.map((line) => /^\((\w{1,5})\)/.exec(line)?.[1]);
  let lastLetter = '';
  return lines.map((line, index) => {
    const marker = markers[index];
    if (!marker) return line;
    const level = getMarkerLevel(marker, lastLetter, markers[index + 1]);
    if (level === 0) lastLetter = marker;
    return '  '.repeat(level) + line;
  });
}

function convertDivision(division: MarkupElement): CfrRecord {
  const name = division.attributes.N ?? '';
  const [head = ''] = findElements(division.children, ({ tag }) => tag === 'head');
  const lines = findElements(
    division.children,
    ({ tag }) => tag === 'table' || PARAGRAPH_TAG_PATTERN.test(tag),
  ).flatMap((element) => (element.tag === 'table' ? formatTableRows(element) : [getText(element)]));
  return {
    section: division.attributes.TYPE === 'SECTION' ? name.replace(/\s/g, '') : null,
    name: name
      .replace(/ to Part \d+$/, '')
      .replace('Special Federal Aviation Regulation No.', 'SFAR'),
    heading: getText(head)
      .replace(/^§+ ?\S+ /, '')
      .replace(/\.$/, ''),
    text: indentParagraphs(lines.filter((line) => line !== '')).join('\n'),
  };
}

/** The sections (DIV8) and appendices (DIV9) in the eCFR's XML for one part. */
export function parseCfrSections(xml: string): CfrRecord[] {
  return findElements(parseMarkup(xml), ({ tag }) => tag === 'div8' || tag === 'div9').map(
    convertDivision,
  );
}
