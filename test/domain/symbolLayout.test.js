import { fitSymbol, isRotationNeeded } from '../../src/domain/symbolLayout';

const PORTRAIT_BOUNDS = { width: 390, height: 600 };

test.each([1, 2, 2.625, 3])('fitSymbol gives a module whole pixels at pixelRatio %p', (ratio) => {
  const { width } = fitSymbol({ width: 29, height: 29 }, PORTRAIT_BOUNDS, ratio);
  expect((width * ratio) / 29).toBeCloseTo(Math.floor((390 * ratio) / 29));
});

test('fitSymbol is limited by the height in landscape', () => {
  const size = fitSymbol({ width: 29, height: 29 }, { width: 800, height: 300 }, 1);
  expect(size).toEqual({ width: 290, height: 290, isSharp: true });
});

test('fitSymbol fills the bounds when a module is below one pixel', () => {
  const size = fitSymbol({ width: 3900, height: 1000 }, PORTRAIT_BOUNDS, 3);
  expect(size).toEqual({ width: expect.closeTo(390), height: expect.closeTo(100), isSharp: false });
});

test.each([
  [{ width: 200, height: 90 }, PORTRAIT_BOUNDS, false],
  [{ width: 450, height: 190 }, PORTRAIT_BOUNDS, true],
  [{ width: 900, height: 370 }, { width: 800, height: 300 }, false],
])('isRotationNeeded of %j in %j is %p', (symbolSize, bounds, expected) => {
  expect(isRotationNeeded(symbolSize, bounds)).toBe(expected);
});
