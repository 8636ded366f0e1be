import { runSimulation } from './runSimulation';

test.each([1, 2, 3, 4, 5, 6, 7, 8])('the simulation with seed %i has no failure', async (seed) => {
  const { failures, counts } = await runSimulation(seed);

  expect(failures).toEqual([]);
  expect(counts.editCount).toBeGreaterThan(0);
});

test('the same seed gives the same run', async () => {
  expect(await runSimulation(9)).toEqual(await runSimulation(9));
});
