import { readdirSync, readFileSync } from 'node:fs';

import { parse } from 'yaml';

import { gameCategorySchema, type GameItem } from '@/content/game-schema';
import { addCalendarDays } from '@/utils/calendar-date';

import { listDailyRounds } from './daily-rounds';

const allItems: GameItem[] = readdirSync('content/game').flatMap((fileName) =>
  parse(readFileSync(`content/game/${fileName}`, 'utf8')),
);

describe.each(gameCategorySchema.options)('%s', (category) => {
  const items = allItems.filter(({ categories }) => categories.includes(category));
  const days = Array.from({ length: 400 }, (_, dayOffset) =>
    listDailyRounds(items, category, addCalendarDays('2027-01-01', dayOffset)),
  );

  it('has at least 150 items', () => {
    expect(items.length).toBeGreaterThanOrEqual(150);
  });

  it('gives the same five rounds whenever a date is asked for', () => {
    expect(days[0]).toHaveLength(5);
    expect(listDailyRounds(items, category, '2027-01-01')).toEqual(days[0]);
  });

  it('repeats no item within 30 days of playing it', () => {
    for (let startIndex = 0; startIndex + 31 <= days.length; startIndex += 1) {
      const itemIds = days
        .slice(startIndex, startIndex + 31)
        .flatMap((rounds) => rounds.map(({ item }) => item.id));
      expect(new Set(itemIds).size).toBe(155);
    }
  });

  it('has both kinds of round every day', () => {
    for (const rounds of days) expect(new Set(rounds.map(({ item }) => item.kind)).size).toBe(2);
  });
});

it('offers the numbers in ascending order and marks the answer', () => {
  const nightReserve = allItems.filter(({ id }) => id === '91-151-45-minutes');
  expect(listDailyRounds(nightReserve, 'airplane', '2027-01-01')[0]).toMatchObject({
    choices: ['30 min', '45 min', '60 min'],
    correctIndex: 1,
  });
});
