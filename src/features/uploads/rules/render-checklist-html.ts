import { escapeHtml } from '@/utils/escape-html';

import { groupSections, type Item, type OwnChecklist, type Tab } from './own-checklist';

/** Print colours are fixed, because the PDF does not follow the app's theme. */
const STYLES = `
  @page { margin: 28pt; }
  * { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { margin: 0; font: 20pt/1.25 -apple-system, Roboto, Helvetica, Arial, sans-serif; color: #111; overflow-wrap: anywhere; }
  a { color: inherit; text-decoration: none; }
  .normal { --color: #0F5CC2; --tint: #E3F0FF; }
  .abnormal { --color: #8A5A00; --tint: #FFF4D6; }
  .emergency { --color: #C81E1E; --tint: #FFE9E7; }
  section + section { break-before: page; page-break-before: always; }
  nav { display: flex; flex-wrap: wrap; gap: 5pt; border-bottom: 4pt solid var(--color); }
  nav a { flex: 1 1 auto; padding: 10pt; border-radius: 9pt 9pt 0 0; background: var(--tint); color: var(--color); font-size: 17pt; font-weight: 800; text-align: center; }
  nav a.current { background: var(--color); color: #fff; }
  h1 { margin: 16pt 0 8pt; font-size: 28pt; }
  h2 { margin: 12pt 0 4pt; padding: 9pt 12pt; border-radius: 7pt; background: var(--color); color: #fff; font-size: 22pt; text-align: left; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  th, td { padding: 0; }
  tr, .link { break-inside: avoid; page-break-inside: avoid; }
  .link { display: block; padding: 9pt 12pt; border-bottom: 1pt solid #CBD3E1; color: var(--color); font-weight: 700; }
  .link::after { content: '›'; float: right; }
  .item { padding: 7pt 12pt; border-bottom: 1pt solid #CBD3E1; }
  .pair { display: flex; flex-wrap: wrap; align-items: baseline; column-gap: 8pt; }
  .leader { flex: 1; min-width: 12pt; border-bottom: 2pt dotted #8791A1; }
  .response { margin-left: auto; font-weight: 800; text-align: right; }
  .detail { font-size: 16pt; color: #3D4757; text-align: right; }
  .condition { margin-top: 6pt; padding: 6pt 12pt; background: var(--tint); color: var(--color); font-weight: 800; }
  .uncertain { font-size: 14pt; font-weight: 800; color: #8A5A00; }
  .notice { margin: 0 0 8pt; font-size: 14pt; color: #3D4757; }
`;

function renderOptional(className: string, text: string | undefined): string {
  return text ? `<div class="${className}">${escapeHtml(text)}</div>` : '';
}

function renderItem({ condition, action, response, detail, isUncertain }: Item): string {
  const responseHtml =
    response && `<span class="leader"></span>${renderOptional('response', response)}`;
  return `<tr><td>${renderOptional('condition', condition)}<div class="item">
    <div class="pair">${renderOptional('action', action)}${responseHtml}</div>
    ${renderOptional('detail', detail)}
    ${isUncertain ? '<div class="uncertain">Not checked against the original</div>' : ''}
  </div></td></tr>`;
}

function renderTab(tab: Tab, tabIndex: number, { title, tabs }: OwnChecklist): string {
  const tabLinks = tabs.map(
    ({ name, category }, index) =>
      `<a class="${category}${index === tabIndex ? ' current' : ''}" href="#tab-${index}">${escapeHtml(name)}</a>`,
  );
  const navigation = `<nav>${tabLinks.join('')}</nav>`;
  const sections = groupSections(tab.items).map(({ heading, items }, index) => ({
    anchor: `section-${tabIndex}-${index}`,
    headingHtml: escapeHtml(heading || tab.name),
    items,
  }));
  const sectionLinks = sections.map(
    ({ anchor, headingHtml }) => `<a class="link" href="#${anchor}">${headingHtml}</a>`,
  );
  // Normal procedures are flown in order; the next emergency in a list is unrelated.
  const renderNextLink = (index: number): string => {
    const next = tab.category === 'normal' ? sections[index + 1] : undefined;
    return next ? `<a class="link" href="#${next.anchor}">Next: ${next.headingHtml}</a>` : '';
  };
  // A table head repeats on each page of a long section.
  const sectionPages = sections.map(
    (
      { anchor, headingHtml, items },
      index,
    ) => `<section id="${anchor}" class="${tab.category}"><table>
      <thead><tr><th>${navigation}<h2>${headingHtml}</h2></th></tr></thead>
      <tbody>${items.map(renderItem).join('')}</tbody>
    </table>${renderNextLink(index)}</section>`,
  );
  return `<section id="tab-${tabIndex}" class="${tab.category}">${navigation}
    <h1>${escapeHtml(title)}</h1>
    <p class="notice">Verify against the aircraft’s approved handbook before flight.</p>
    ${sectionLinks.join('') || '<p class="notice">This tab has no items.</p>'}
  </section>${sectionPages.join('')}`;
}

/** Returns a linked index page for each tab, followed by a page for each of its sections. */
export function renderChecklistHtml(checklist: OwnChecklist): string {
  return `<!DOCTYPE html><html lang="en"><head><meta charset="utf-8">
    <title>${escapeHtml(checklist.title)}</title><style>${STYLES}</style></head>
    <body>${checklist.tabs.map((tab, index) => renderTab(tab, index, checklist)).join('')}</body></html>`;
}
