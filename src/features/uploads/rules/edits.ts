import type { Item, Section, Tab } from './own-checklist';

/** -1 is toward the start of a list. */
export type Direction = -1 | 1;

function mapItems(tabs: readonly Tab[], getItems: (tab: Tab) => Item[]): Tab[] {
  return tabs.map((tab) => ({ ...tab, items: getItems(tab) }));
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

/** Replaces the tab with the same ID, or appends `tab`. */
export function putTab(tabs: readonly Tab[], tab: Tab): Tab[] {
  return tabs.some(({ id }) => id === tab.id)
    ? tabs.map((other) => (other.id === tab.id ? tab : other))
    : [...tabs, tab];
}

/** Replaces the item with the same ID, or inserts `item` after `previousItemId` or at the end. */
export function putItem(
  tabs: readonly Tab[],
  tabId: string,
  item: Item,
  previousItemId?: string,
): Tab[] {
  return mapItems(tabs, ({ id, items }) => {
    if (id !== tabId) return items;
    if (items.some((other) => other.id === item.id))
      return items.map((other) => (other.id === item.id ? item : other));
    const previousIndex = items.findIndex((other) => other.id === previousItemId);
    const index = previousIndex < 0 ? items.length : previousIndex + 1;
    return [...items.slice(0, index), item, ...items.slice(index)];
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

/** Renames a section, and moves it to the end of the tab `tabId` if it is in another. */
export function updateSection(
  tabs: readonly Tab[],
  section: Section,
  { heading, tabId }: { heading: string; tabId: string },
): Tab[] {
  const isInSection = (item: Item): boolean => section.items.some(({ id }) => id === item.id);
  const renameItem = (item: Item): Item => ({ ...item, section: heading || undefined });
  return mapItems(tabs, ({ id, items }) => {
    if (id !== tabId) return items.filter((item) => !isInSection(item));
    return items.some(isInSection)
      ? items.map((item) => (isInSection(item) ? renameItem(item) : item))
      : [...items, ...section.items.map(renameItem)];
  });
}
