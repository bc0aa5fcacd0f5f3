import {
  findElements,
  formatTableRows,
  getText,
  hasClass,
  parseMarkup,
  type MarkupElement,
  type MarkupNode,
} from './elements';

export interface PublicationEntry {
  /** The element that starts the entry. */
  start: MarkupElement;
  /** The text of the nodes up to the next entry. */
  lines: string[];
}

const BLOCK_TAGS = new Set(['aside', 'div', 'figure', 'ol', 'p', 'table', 'ul']);

/** The AIM numbers its list levels a., 1., (a), (1), and its HTML leaves that to a style sheet. */
function formatListMarker(level: number, index: number): string {
  const symbol =
    level % 2 === 0 ? String.fromCharCode('a'.charCodeAt(0) + index) : String(index + 1);
  return level < 2 ? `${symbol}.` : `(${symbol})`;
}

function formatCaptions(element: MarkupElement): string[] {
  return findElements(element.children, ({ tag }) => tag === 'caption' || tag === 'figcaption').map(
    (caption) =>
      caption.children
        .map((child) => getText(child))
        .join(' ')
        .trim(),
  );
}

function formatBlock(element: MarkupElement, level: number): string[] {
  if (element.tag === 'table') return [...formatCaptions(element), ...formatTableRows(element)];
  if (element.tag === 'figure') return formatCaptions(element);
  if (element.tag !== 'ol' && element.tag !== 'ul') return formatNodes(element.children, level);
  return findElements(element.children, ({ tag }) => tag === 'li').flatMap((item, index) => {
    const [firstLine = '', ...otherLines] = formatNodes(item.children, level + 1);
    const marker = element.tag === 'ol' ? formatListMarker(level, index) : '•';
    return [`${'  '.repeat(level)}${marker} ${firstLine.trim()}`, ...otherLines];
  });
}

function formatNodes(nodes: MarkupNode[], level: number): string[] {
  const lines: string[] = [];
  let inlineNodes: MarkupNode[] = [];
  const flushInlineNodes = (): void => {
    const text = getText(...inlineNodes);
    if (text !== '') lines.push('  '.repeat(level) + text);
    inlineNodes = [];
  };
  for (const node of nodes) {
    if (typeof node !== 'string' && BLOCK_TAGS.has(node.tag)) {
      flushInlineNodes();
      lines.push(...formatBlock(node, level));
    } else {
      inlineNodes.push(node);
    }
  }
  flushInlineNodes();
  return lines;
}

function parseMainElement(html: string): MarkupNode[] {
  return parseMarkup(/<main[\s>].*<\/main>/s.exec(html)?.[0] ?? '');
}

/** Splits a page of the AIM or its glossary at each element that has `startClass`. */
export function splitPublicationEntries(html: string, startClass: string): PublicationEntry[] {
  const isStart = (node: MarkupNode): boolean => hasClass(node, startClass);
  return findElements(parseMainElement(html), ({ children }) => children.some(isStart)).flatMap(
    ({ children }) =>
      children.flatMap((node, index) => {
        if (typeof node === 'string' || !isStart(node)) return [];
        const followingNodes = children.slice(index + 1);
        const endIndex = followingNodes.findIndex(isStart);
        return [
          {
            start: node,
            lines: formatNodes(
              endIndex < 0 ? followingNodes : followingNodes.slice(0, endIndex),
              0,
            ),
          },
        ];
      }),
  );
}

/** The title and text of a page that is a single entry, such as an appendix. */
export function parsePublicationPage(html: string): { heading: string; lines: string[] } {
  const nodes = parseMainElement(html);
  const [title = ''] = findElements(nodes, ({ tag }) => tag === 'h1');
  return {
    heading: getText(title),
    lines: formatNodes(
      findElements(nodes, (element) => hasClass(element, 'body')),
      0,
    ),
  };
}

/** The distinct links of `html` whose file name matches `fileNamePattern`, as absolute URLs. */
export function listLinkedPages(html: string, baseUrl: string, fileNamePattern: RegExp): string[] {
  const fileNames = [...html.matchAll(/href="(?:\.\/)?([\w-]+\.html)/g)].map(
    ([, fileName = '']) => fileName,
  );
  return [...new Set(fileNames)]
    .filter((name) => fileNamePattern.test(name))
    .map((name) => new URL(name, baseUrl).href);
}
