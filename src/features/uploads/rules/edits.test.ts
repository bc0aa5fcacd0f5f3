import {
  moveItem,
  moveTab,
  putItem,
  putTab,
  removeItem,
  restoreItem,
  updateSection,
} from './edits';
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
  expect(
    listPaths(updateSection(tabs, ['flaps'], { heading: 'Fire', tabId: 'emergency' })),
  ).toEqual(['normal/Start/brakes', 'normal/Start/mixture', 'emergency/Fire/flaps']);
});

it('keeps a section whose target tab was deleted', () => {
  expect(updateSection(tabs, ['flaps'], { heading: 'Taxi', tabId: 'deleted' })).toEqual(tabs);
});

it('returns the condition to a restored item', () => {
  expect(restoreItem(removeItem(tabs, 'brakes'), tabs[0], 'brakes')).toEqual(tabs);
});

it('keeps a later deletion when an item is restored', () => {
  const editedTabs = removeItem(removeItem(tabs, 'mixture'), 'flaps');
  expect(listPaths(restoreItem(editedTabs, tabs[0], 'mixture'))).toEqual([
    'normal/Start/brakes',
    'normal/Start/mixture',
  ]);
});

it('keeps the items of a renamed tab', () => {
  const [renamedTab] = putTab(tabs, { id: 'normal', name: 'Daily', category: 'normal' });
  expect(renamedTab).toEqual({ ...tabs[0], name: 'Daily' });
});

it('reorders tabs', () => {
  expect(moveTab(tabs, 'emergency', -1).map(({ id }) => id)).toEqual(['emergency', 'normal']);
});
