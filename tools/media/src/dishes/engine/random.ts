import { createHash } from 'node:crypto';

import { FULL_TURN } from './math';

/** A seeded Mulberry32 generator, so that a recipe always renders the same picture. */
export class Random {
  private state: number;

  constructor(seed: string) {
    this.state = createHash('sha256').update(seed).digest().readInt32LE();
  }

  nextFloat(minimum = 0, maximum = 1): number {
    this.state = (this.state + 0x6d2b79f5) | 0;
    let bits = Math.imul(this.state ^ (this.state >>> 15), 1 | this.state);
    bits = (bits + Math.imul(bits ^ (bits >>> 7), 61 | bits)) ^ bits;
    return minimum + (((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32) * (maximum - minimum);
  }

  nextOffset(magnitude: number): number {
    return this.nextFloat(-magnitude, magnitude);
  }

  nextAngle(): number {
    return this.nextFloat(0, FULL_TURN);
  }

  nextBoolean(probability = 0.5): boolean {
    return this.nextFloat() < probability;
  }

  pickItem<Item>(items: readonly Item[]): Item {
    return items[Math.floor(this.nextFloat(0, items.length))];
  }

  shuffleItems<Item>(items: readonly Item[]): Item[] {
    return items
      .map(item => ({ item, key: this.nextFloat() }))
      .sort((first, second) => first.key - second.key)
      .map(({ item }) => item);
  }
}
