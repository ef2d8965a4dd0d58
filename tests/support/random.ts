import { uniformFloat64 } from "pure-rand/distribution/uniformFloat64";
import { uniformInt } from "pure-rand/distribution/uniformInt";
import { mersenne } from "pure-rand/generator/mersenne";

export type Random = ReturnType<typeof createRandom>;

/** The same seed gives the same sequence. Every range includes both of its ends. */
export function createRandom(seed: number) {
  const generator = mersenne(seed);
  const drawInteger = (min: number, max: number) => uniformInt(generator, min, max);
  const drawItem = <Item>(items: readonly Item[]) => items[drawInteger(0, items.length - 1)]!;
  return {
    drawInteger,
    drawItem,
    drawBoolean: (probability: number) => uniformFloat64(generator) < probability,
    /** An integer for which each order of magnitude is equally likely. */
    drawLogUniform: (min: number, max: number) => Math.round(min * (max / min) ** uniformFloat64(generator)),
    /** A key of `weights`, in proportion to its integer value. */
    drawWeighted: <Key extends string>(weights: Record<Key, number>) =>
      drawItem(
        Object.entries<number>(weights).flatMap(([key, weight]) => Array<Key>(weight).fill(key as Key)),
      ),
  };
}
