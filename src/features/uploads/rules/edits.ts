import { type Item, listItems, type Tab } from './own-checklist';

/** -1 is toward the start of a list. */
export type Direction = -1 | 1;

function mapItems(tabs: readonly Tab[], getItems: (tab: Tab) => Item[]): Tab[] {
  return tabs.map((tab) => ({ ...tab, items: getItems(tab) }));
}

function insertElement<Element>(
  elements: readonly Element[],
  index: number,
  element: Element,
): Element[] {
  return [...elements.slice(0, index), element, ...elements.slice(index)];
}

function moveElement<Element>(
  elements: readonly Element[],
  index: number,
  direction: Direction,
): Element[] {
  const result = [...elements];
  const targetIndex = index + direction;
  if (index >= 0 && targetIndex >= 0) result.splice(targetIndex, 0, ...result.splice(index, 1));
  return result;
}

export function moveTab(tabs: readonly Tab[], tabId: string, direction: Direction): Tab[] {
  return moveElement(
    tabs,
    tabs.findIndex(({ id }) => id === tabId),
    direction,
  );
}

/** Sets the name and category of the tab with the same ID, or appends an empty tab. */
export function putTab(tabs: readonly Tab[], header: Omit<Tab, 'items'>): Tab[] {
  return tabs.some(({ id }) => id === header.id)
    ? tabs.map((tab) => (tab.id === header.id ? { ...tab, ...header } : tab))
    : [...tabs, { ...header, items: [] }];
}

export function removeTab(tabs: readonly Tab[], tabId: string): Tab[] {
  return tabs.filter(({ id }) => id !== tabId);
}

/** Undoes `removeTab`, unless a concurrent edit has kept the tab. */
export function restoreTab(tabs: readonly Tab[], tab: Tab, index: number): Tab[] {
  return tabs.some(({ id }) => id === tab.id) ? [...tabs] : insertElement(tabs, index, tab);
}

export function findItem(tabs: readonly Tab[], itemId: string): Item | undefined {
  return listItems(tabs).find(({ id }) => id === itemId);
}

/** Replaces the item with the same ID, or adds `item` to `tabId` after `previousItemId` or last. */
export function putItem(
  tabs: readonly Tab[],
  tabId: string,
  item: Item,
  previousItemId?: string,
): Tab[] {
  if (findItem(tabs, item.id))
    return mapItems(tabs, ({ items }) =>
      items.map((other) => (other.id === item.id ? item : other)),
    );
  return mapItems(tabs, ({ id, items }) => {
    if (id !== tabId) return items;
    const previousIndex = items.findIndex((other) => other.id === previousItemId);
    return insertElement(items, previousIndex < 0 ? items.length : previousIndex + 1, item);
  });
}

/** Deletes an item. The condition that it opens passes to the next item of its section. */
export function removeItem(tabs: readonly Tab[], itemId: string): Tab[] {
  return mapItems(tabs, ({ items }) =>
    items.flatMap((item, index) => {
      if (item.id === itemId) return [];
      const previous = items[index - 1];
      const inheritsCondition =
        previous?.id === itemId && previous.section === item.section && !item.condition;
      return inheritsCondition && previous.condition
        ? { ...item, condition: previous.condition }
        : item;
    }),
  );
}

/** Undoes `removeItem` and keeps later changes. `originalTab` is the item's tab before it. */
export function restoreItem(tabs: readonly Tab[], originalTab: Tab, itemId: string): Tab[] {
  const index = originalTab.items.findIndex(({ id }) => id === itemId);
  const [item, nextItem] = originalTab.items.slice(index);
  if (index < 0 || !item || findItem(tabs, itemId)) return [...tabs];
  const restoreCondition = (other: Item): Item =>
    other.id === nextItem?.id && other.condition === item.condition
      ? { ...other, condition: nextItem.condition }
      : other;
  return mapItems(tabs, ({ id, items }) =>
    id === originalTab.id ? insertElement(items.map(restoreCondition), index, item) : items,
  );
}

/** Moves an item one row. At the edge of its section it joins the adjacent section instead. */
export function moveItem(tabs: readonly Tab[], itemId: string, direction: Direction): Tab[] {
  return mapItems(tabs, ({ items }) => {
    const index = items.findIndex(({ id }) => id === itemId);
    const neighbor = items[index + direction];
    if (index < 0 || !neighbor) return items;
    if (neighbor.section === items[index]?.section) return moveElement(items, index, direction);
    return items.map((item) =>
      item.id === itemId ? { ...item, section: neighbor.section } : item,
    );
  });
}

/** Renames the section of `itemIds`, and moves it to the end of the tab `tabId` if it is in another. */
export function updateSection(
  tabs: readonly Tab[],
  itemIds: readonly string[],
  { heading, tabId }: { heading: string; tabId: string },
): Tab[] {
  if (!tabs.some(({ id }) => id === tabId)) return [...tabs];
  const isInSection = (item: Item): boolean => itemIds.includes(item.id);
  const renameItem = (item: Item): Item => ({ ...item, section: heading || undefined });
  return mapItems(tabs, ({ id, items }) => {
    if (id !== tabId) return items.filter((item) => !isInSection(item));
    return items.some(isInSection)
      ? items.map((item) => (isInSection(item) ? renameItem(item) : item))
      : [...items, ...listItems(tabs).filter(isInSection).map(renameItem)];
  });
}
