import { forEachInSlices } from '../../src/store/timeSlicing';

let elapsedMs;

beforeEach(() => {
  elapsedMs = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => elapsedMs);
});

afterEach(() => jest.restoreAllMocks());

test('forEachInSlices lets another task run between two slices', async () => {
  const events = [];
  setImmediate(() => events.push('other task'));
  await forEachInSlices(['first', 'second'], (element) => {
    elapsedMs += 5;
    events.push(element);
  });
  expect(events).toEqual(['first', 'other task', 'second']);
});

test('forEachInSlices finishes while timers are stopped, as in the background on Android', async () => {
  jest.spyOn(global, 'setTimeout').mockImplementation(() => 0);
  await forEachInSlices([5, 5, 5], (durationMs) => {
    elapsedMs += durationMs;
  });
  expect(elapsedMs).toBe(15);
}, 5000);
