import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

import { hashText } from './hash-text';

/** Returns a number in [0, 1), like `Math.random`. */
export type RandomSource = () => number;

export function createSeededRandom(seed: string): RandomSource {
  const generator = xoroshiro128plus(hashText(seed));
  // The first outputs of similar seeds are correlated until the state is advanced.
  generator.jump();
  return () => uniformFloat64(generator);
}

/** Returns an integer from `minimum` to `maximum`, both included. */
export function pickInteger(random: RandomSource, minimum: number, maximum: number): number {
  return minimum + Math.floor(random() * (maximum - minimum + 1));
}

export function pickItem<Item>(random: RandomSource, items: readonly Item[]): Item {
  const item = items[pickInteger(random, 0, items.length - 1)];
  if (item === undefined) throw new Error('pickItem: items is empty');
  return item;
}

export function shuffleItems<Item>(random: RandomSource, items: readonly Item[]): Item[] {
  return items
    .map((item) => ({ item, sortKey: random() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ item }) => item);
}
