import type { GameCategory, GameItem } from '@/content/game-schema';
import { type CalendarDate, countDaysBetween } from '@/utils/calendar-date';
import { groupBy } from '@/utils/group-by';
import { createSeededRandom, shuffleItems } from '@/utils/random';

export const ROUND_COUNT = 5;

const FIRST_DATE = '2020-01-01';
const numberFormat = new Intl.NumberFormat('en-US');

export interface GameRound {
  item: GameItem;
  choices: string[];
  correctIndex: number;
}

/** One fixed shuffle, with each kind spread evenly so that a day holds both kinds. */
function orderItems(items: GameItem[], category: GameCategory): GameItem[] {
  const shuffledItems = shuffleItems(createSeededRandom(`game-${category}`), items);
  return [...groupBy(shuffledItems, ({ kind }) => kind).values()]
    .flatMap((group) =>
      group.map((item, index) => ({ item, position: (index + 0.5) / group.length })),
    )
    .sort((first, second) => first.position - second.position)
    .map(({ item }) => item);
}

function createRound(item: GameItem): GameRound {
  if (item.kind === 'legal')
    return { item, choices: ['Legal', 'Not legal'], correctIndex: item.isLegal ? 0 : 1 };
  const values = [item.answer, ...item.distractors].sort((first, second) => first - second);
  return {
    item,
    choices: values.map((value) => `${numberFormat.format(value)} ${item.unit}`),
    correctIndex: values.indexOf(item.answer),
  };
}

/** The days walk through one cycle of `items`, so none returns before all have been played. */
export function listDailyRounds(
  items: GameItem[],
  category: GameCategory,
  date: CalendarDate,
): GameRound[] {
  const cycle = orderItems(items, category);
  const startIndex = (countDaysBetween(FIRST_DATE, date) * ROUND_COUNT) % cycle.length;
  return [...cycle.slice(startIndex), ...cycle].slice(0, ROUND_COUNT).map(createRound);
}
