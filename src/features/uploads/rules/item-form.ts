import type { z } from 'zod';

import type { itemFormSchema } from './limits';
import type { Item } from './own-checklist';

type ItemFormValues = z.infer<typeof itemFormSchema>;

export function getItemFormValues(item: Item): ItemFormValues {
  const { action, response, detail = '', condition = '', section = '' } = item;
  return { action, response, detail, condition, section };
}

/** Returns only the fields that the user changed in the form, and clears the item's mark. */
export function getItemChanges(item: Item, values: ItemFormValues): Partial<Item> {
  const changes: Partial<Item> = { isUncertain: undefined };
  for (const name of ['action', 'response'] as const) {
    if (values[name] !== item[name]) changes[name] = values[name];
  }
  for (const name of ['detail', 'condition', 'section'] as const) {
    if (values[name] !== (item[name] ?? '')) changes[name] = values[name] || undefined;
  }
  return changes;
}
