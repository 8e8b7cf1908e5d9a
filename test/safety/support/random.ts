import { createHash } from 'node:crypto';

/** A deterministic generator. Hashing makes the sequences of consecutive seeds independent. */
export function createSeededRandom(seed) {
  let drawCount = 0;
  const nextFloat = () =>
    createHash('sha256')
      .update(`${seed}:${(drawCount += 1)}`)
      .digest()
      .readUInt32BE() /
    2 ** 32;
  /** From 0 to `bound`, exclusive. */
  const nextInt = (bound) => Math.floor(nextFloat() * bound);
  return { nextFloat, nextInt, pickItem: (items) => items[nextInt(items.length)] };
}
