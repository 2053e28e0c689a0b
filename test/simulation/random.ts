import { createHash } from 'node:crypto';

/** Each `streamName` is an independent sequence, so one phone's traffic does not shift another's faults. */
export function createRandom(seed, streamName) {
  let drawCount = 0;
  const getFraction = () =>
    createHash('sha256')
      .update(`${seed}/${streamName}/${drawCount++}`)
      .digest()
      .readUInt32BE() /
    2 ** 32;
  const getInteger = (minimum, maximum) =>
    minimum + Math.floor(getFraction() * (maximum - minimum + 1));
  return {
    getInteger,
    getBoolean: probability => getFraction() < probability,
    pickItem: items => items[getInteger(0, items.length - 1)],
    /** `entries` are `[weight, item]` pairs. */
    pickWeighted(entries) {
      let remainder =
        getFraction() * entries.reduce((sum, [weight]) => sum + weight, 0);
      return entries.find(([weight]) => (remainder -= weight) < 0)[1];
    },
  };
}
