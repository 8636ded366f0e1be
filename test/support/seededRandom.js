import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

export function createSeededRandom(seed) {
  const generator = xoroshiro128plus(seed);
  // Nearby seeds give similar first values until the generator jumps.
  generator.jump();
  const getInteger = (minimum, maximum) => uniformInt(generator, minimum, maximum);
  const getHex = (digitCount) =>
    Array.from({ length: digitCount }, () => getInteger(0, 15).toString(16)).join('');
  return {
    /** Both bounds are inclusive. */
    getInteger,
    getBoolean: (probability) => getInteger(0, 999_999) < probability * 1_000_000,
    getElement: (array) => array[getInteger(0, array.length - 1)],
    getUuid: () => [8, 4, 4, 4, 12].map(getHex).join('-'),
  };
}
