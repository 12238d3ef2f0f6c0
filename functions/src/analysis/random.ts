import { uniformFloat32 } from 'pure-rand/distribution/uniformFloat32';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

/** Returns a number from 0, included, to 1, excluded. */
export type Random = () => number;

export function createRandom(seed: number): Random {
  const generator = xoroshiro128plus(seed);
  // Without a jump, similar seeds start with similar values.
  generator.jump();
  return () => uniformFloat32(generator);
}

export function drawIndex(length: number, random: Random): number {
  return Math.floor(random() * length);
}

export function drawItem<T>(items: readonly T[], random: Random): T {
  return items[drawIndex(items.length, random)];
}

export function shuffleValues(values: readonly number[], random: Random): number[] {
  const shuffled = [...values];
  for (let index = shuffled.length - 1; index > 0; index -= 1) {
    const otherIndex = drawIndex(index + 1, random);
    [shuffled[index], shuffled[otherIndex]] = [shuffled[otherIndex], shuffled[index]];
  }
  return shuffled;
}
