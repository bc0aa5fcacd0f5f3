import { XMLParser } from 'fast-xml-parser';

export interface MarkupElement {
  /** Lowercase. */
  tag: string;
  attributes: Partial<Record<string, string>>;
  children: MarkupNode[];
}

export type MarkupNode = MarkupElement | string;

type ParsedNode = { '#text'?: string; ':@'?: Record<string, string> } & Record<string, unknown>;

const parser = new XMLParser({
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  trimValues: false,
  parseTagValue: false,
  htmlEntities: true,
  unpairedTags: ['br', 'col', 'hr', 'img', 'wbr'],
});

const SPACED_TAGS = new Set(['br', 'p', 'li', 'div']);

function convertNode({ ':@': attributes = {}, ...node }: ParsedNode): MarkupNode {
  if (node['#text'] !== undefined) return node['#text'];
  const [tag = '', children] = Object.entries(node)[0] ?? [];
  return {
    tag: tag.toLowerCase(),
    attributes,
    children: (children as ParsedNode[]).map(convertNode),
  };
}

/** Parses XML, or HTML whose only unclosed elements are void ones, as the FAA's is. */
export function parseMarkup(markup: string): MarkupNode[] {
  const nodes: ParsedNode[] = parser.parse(markup);
  return nodes.map(convertNode);
}

/** The outermost elements that satisfy `matches`, in document order. */
export function findElements(
  nodes: MarkupNode[],
  matches: (element: MarkupElement) => boolean,
): MarkupElement[] {
  return nodes.flatMap((node) => {
    if (typeof node === 'string') return [];
    return matches(node) ? [node] : findElements(node.children, matches);
  });
}

export function hasClass(node: MarkupNode, className: string): boolean {
  return (
    typeof node !== 'string' && (node.attributes.class?.split(' ').includes(className) ?? false)
  );
}

function concatenateText(node: MarkupNode): string {
  if (typeof node === 'string') return node;
  const text = node.children.map(concatenateText).join('');
  return SPACED_TAGS.has(node.tag) ? ` ${text} ` : text;
}

export function getText(...nodes: MarkupNode[]): string {
  return nodes.map(concatenateText).join('').replace(/\s+/g, ' ').trim();
}

export function formatTableRows(table: MarkupElement): string[] {
  return findElements(table.children, ({ tag }) => tag === 'tr').map((row) => {
    const cells = findElements(row.children, ({ tag }) => tag === 'td' || tag === 'th');
    return `| ${cells.map((cell) => getText(cell)).join(' | ')} |`;
  });
}
