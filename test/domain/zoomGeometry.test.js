import {
  fitInside,
  IDENTITY_TRANSFORM,
  MAX_ZOOM_SCALE,
  scaleAround,
  translateBy,
} from '../../src/domain/zoomGeometry';

const viewport = { width: 400, height: 600 };
const layout = { viewport, contentSize: { width: 400, height: 300 } };
const CENTER = { x: 200, y: 300 };

test.each([
  [2000, 1500, 400, 300],
  [500, 1500, 200, 600],
  [100, 100, 400, 400],
])('fitInside fits %i × %i as %i × %i', (width, height, expectedWidth, expectedHeight) => {
  expect(fitInside({ width, height }, viewport)).toEqual({
    width: expectedWidth,
    height: expectedHeight,
  });
});

test('scaleAround keeps the content under the focal point still', () => {
  const transform = scaleAround(IDENTITY_TRANSFORM, 4, { x: 300, y: 250 }, layout);
  expect(transform).toEqual({ scale: 4, x: -300, y: 150 });
});

test('two scaleAround steps equal one step with their product', () => {
  const focalPoint = { x: 250, y: 320 };
  const firstStep = scaleAround(IDENTITY_TRANSFORM, 3, focalPoint, layout);
  expect(scaleAround(firstStep, 2, focalPoint, layout)).toEqual(
    scaleAround(IDENTITY_TRANSFORM, 6, focalPoint, layout),
  );
});

test('scaleAround stops at the maximum scale', () => {
  expect(scaleAround(IDENTITY_TRANSFORM, 100, CENTER, layout).scale).toBe(MAX_ZOOM_SCALE);
});

test('scaleAround centers the content when zooming out past the fitted size', () => {
  const { scale, x, y } = scaleAround({ scale: 4, x: 500, y: 200 }, 0.1, CENTER, layout);
  expect([scale, Math.abs(x), Math.abs(y)]).toEqual([1, 0, 0]);
});

test('translateBy stops at the edges of the content', () => {
  const transform = translateBy({ scale: 3, x: 0, y: 0 }, { x: 9999, y: -9999 }, layout);
  expect(transform).toEqual({ scale: 3, x: 400, y: -150 });
});

test('translateBy keeps an axis centered while the content is shorter than the viewport', () => {
  expect(translateBy({ scale: 1.5, x: 0, y: 0 }, { x: 0, y: 50 }, layout).y).toBe(0);
});
