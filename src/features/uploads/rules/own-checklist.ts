import type { Schemas } from '@/api/schemas';

export type OwnChecklist = Schemas['OwnChecklist'];
export type Tab = Schemas['OwnChecklistTab'];
export type Item = Schemas['OwnChecklistItem'];

/** Consecutive items under one heading. Its `id` is that of its first item. */
export interface Section {
  id: string;
  heading: string;
  items: Item[];
}

export const CATEGORY_OPTIONS = [
  { value: 'normal', label: 'Normal' },
  { value: 'abnormal', label: 'Abnormal' },
  { value: 'emergency', label: 'Emergency' },
] as const;

export const TONE_BY_CATEGORY = {
  normal: 'primary',
  abnormal: 'warning',
  emergency: 'danger',
} as const;

export function createBlankChecklist(): OwnChecklist {
  return {
    title: 'My checklist',
    tabs: CATEGORY_OPTIONS.map(({ value, label }) => ({
      id: value,
      name: label,
      category: value,
      items: [],
    })),
  };
}

export function groupSections(items: readonly Item[]): Section[] {
  const sections: Section[] = [];
  for (const item of items) {
    const heading = item.section ?? '';
    const lastSection = sections[sections.length - 1];
    if (lastSection?.heading === heading) lastSection.items.push(item);
    else sections.push({ id: item.id, heading, items: [item] });
  }
  return sections;
}

export function listItems(tabs: readonly Tab[]): Item[] {
  return tabs.flatMap(({ items }) => items);
}

export function countUncertainItems(tabs: readonly Tab[]): number {
  return listItems(tabs).filter(({ isUncertain }) => isUncertain).length;
}
