import type { Tab } from './own-checklist';
import { renderChecklistHtml } from './render-checklist-html';

function createTab(category: Tab['category'], itemCount: number): Tab {
  const items = Array.from({ length: itemCount }, (_, index) => ({
    id: `${category}-${index}`,
    action: `${category} step ${index}`,
    response: 'SET',
  }));
  return { id: category, name: category, category, items };
}

const tabs = [createTab('normal', 12), createTab('abnormal', 5), createTab('emergency', 7)];
const html = renderChecklistHtml({ title: 'Club', tabs });

it('exports all 24 items of 3 tabs in order (case B09)', () => {
  expect(html.match(/\w+ step \d+/g)).toEqual(
    tabs.flatMap(({ items }) => items.map(({ action }) => action)),
  );
});

it('has a target for every link', () => {
  const anchors = [...html.matchAll(/href="#([\w-]+)"/g)].map((match) => match[1]);
  expect(anchors).toContain('tab-2');
  expect(anchors.filter((anchor) => !html.includes(`id="${anchor}"`))).toEqual([]);
});

it.each([
  ['normal', true],
  ['emergency', false],
] as const)('links a %s section to the next one: %s', (category, expectedHasLink) => {
  const tab = createTab(category, 2);
  tab.items[1].section = 'Taxi';
  expect(renderChecklistHtml({ title: 'Club', tabs: [tab] }).includes('Next: Taxi')).toBe(
    expectedHasLink,
  );
});

it('escapes every text of the user', () => {
  const text = '<img src=x>';
  const item = {
    id: '1',
    action: text,
    response: text,
    section: text,
    condition: text,
    detail: text,
  };
  expect(
    renderChecklistHtml({
      title: text,
      tabs: [{ id: '1', name: text, category: 'normal', items: [item] }],
    }),
  ).not.toContain('<img');
});
