import { z } from 'zod';

import { gameCategorySchema, type GameItem, gameItemSchema } from '@/content/game-schema';

import type { ContentStep } from '../context';
import { resolveCitation } from '../sources/citations';

const GAME_DIRECTORY = 'content/game';
/** Five rounds a day for 30 days. */
const MIN_ITEM_COUNT = 150;

const step: ContentStep = {
  compile(context) {
    const itemIds = new Set<string>();
    const items = context
      .readYamlDirectory(GAME_DIRECTORY, z.array(gameItemSchema))
      .flatMap(({ file, value }) =>
        value.map((item): GameItem => {
          if (itemIds.has(item.id)) context.reportError(file, `${item.id}: duplicate id`);
          itemIds.add(item.id);
          const citingItem = { file, itemId: item.id, authoredTexts: [item.prompt, item.rule] };
          return { ...item, source: resolveCitation(context, item.source, citingItem) };
        }),
      );

    for (const category of gameCategorySchema.options) {
      const categoryItems = items.filter(({ categories }) => categories.includes(category));
      if (categoryItems.length < MIN_ITEM_COUNT) {
        context.reportError(
          GAME_DIRECTORY,
          `${category} has ${categoryItems.length} items and needs ${MIN_ITEM_COUNT}`,
        );
      }
      context.outputs.writeAppData(`game/${category}`, categoryItems);
      context.reportLines.push(`Game items, ${category}: ${categoryItems.length}`);
    }
  },
};

export default step;
