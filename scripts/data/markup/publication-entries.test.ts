import { listLinkedPages, splitPublicationEntries } from './publication-entries';

const PAGE = `<nav>Menu</nav><main><div>
<h4 class="paragraph-title" id="4-1-1">4-1-1. Centers</h4><p>First<br>line.</p>
<h4 class="paragraph-title" id="4-1-2">4-1-2. Towers</h4>
<ol><li><strong>General.</strong> Text<ol><li>One</li><li>Two<ol><li>Deep</li></ol></li></ol></li></ol>
</div></main>`;

it('splits a page at each paragraph title', () => {
  const [first, second] = splitPublicationEntries(PAGE, 'paragraph-title');
  expect(first.lines).toEqual(['First line.']);
  expect(second.start.attributes.id).toBe('4-1-2');
});

it('numbers nested lists as the printed AIM does', () => {
  expect(splitPublicationEntries(PAGE, 'paragraph-title')[1].lines).toEqual([
    'a. General. Text',
    '  1. One',
    '  2. Two',
    '    (a) Deep',
  ]);
});

it('lists each linked page once', () => {
  const html = '<a href="./glossary-a.html"><a href="glossary-a.html#x"><a href="index.html">';
  expect(listLinkedPages(html, 'http://127.0.0.1/pcg/index.html', /^glossary/)).toEqual([
    'http://127.0.0.1/pcg/glossary-a.html',
  ]);
});
