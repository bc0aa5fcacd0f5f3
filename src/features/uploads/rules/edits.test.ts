import { moveItem, moveTab, putItem, removeItem, updateSection } from './edits';
import type { Item, Tab } from './own-checklist';

function createItem(id: string, section: string, condition?: string): Item {
  return { id, action: id, response: 'SET', section, condition };
}

const brakes = createItem('brakes', 'Start', 'If cold');
const tabs: Tab[] = [
  {
    id: 'normal',
    name: 'Normal',
    category: 'normal',
    items: [brakes, createItem('mixture', 'Start'), createItem('flaps', 'Taxi')],
  },
  { id: 'emergency', name: 'Emergency', category: 'emergency', items: [] },
];

function listPaths(editedTabs: Tab[]) {
  return editedTabs.flatMap((tab) =>
    tab.items.map((item) => `${tab.id}/${item.section}/${item.id}`),
  );
}

it('swaps an item with its neighbor in a section', () => {
  expect(listPaths(moveItem(tabs, 'mixture', -1))).toEqual([
    'normal/Start/mixture',
    'normal/Start/brakes',
    'normal/Taxi/flaps',
  ]);
});

it('moves the last item of a section to the top of the next', () => {
  expect(listPaths(moveItem(tabs, 'mixture', 1))).toEqual([
    'normal/Start/brakes',
    'normal/Taxi/mixture',
    'normal/Taxi/flaps',
  ]);
});

it('inserts a new item after the given one', () => {
  expect(putItem(tabs, 'normal', createItem('primer', 'Start'), 'brakes')[0]?.items[1]?.id).toBe(
    'primer',
  );
});

it('passes the condition of a deleted item to the next', () => {
  expect(removeItem(tabs, 'brakes')[0]?.items[0]).toMatchObject({
    id: 'mixture',
    condition: 'If cold',
  });
});

it('moves a renamed section to another tab', () => {
  const section = { id: 'flaps', heading: 'Taxi', items: [createItem('flaps', 'Taxi')] };
  expect(listPaths(updateSection(tabs, section, { heading: 'Fire', tabId: 'emergency' }))).toEqual([
    'normal/Start/brakes',
    'normal/Start/mixture',
    'emergency/Fire/flaps',
  ]);
});

it('reorders tabs', () => {
  expect(moveTab(tabs, 'emergency', -1).map(({ id }) => id)).toEqual(['emergency', 'normal']);
});
