// Usage: SIMULATION_SEED=1 SIMULATION_RUN_COUNT=1000 npm run simulate:sync
// Run N uses the seed SIMULATION_SEED + N, so a failed run can be repeated alone.
import { FAILURE_TYPES, runSimulation } from './runSimulation';

const MAX_PRINTED_RUN_COUNT = 10;

function readInteger(name, defaultValue, minimum) {
  const value = Number(process.env[name] ?? defaultValue);
  if (!Number.isSafeInteger(value) || value < minimum) {
    throw new Error(`${name} must be an integer of at least ${minimum} (${process.env[name]})`);
  }
  return value;
}

const formatCounts = (counts) =>
  Object.entries(counts)
    .map(([name, count]) => `${name}=${count}`)
    .join(' ');

async function simulateSync() {
  const firstSeed = readInteger('SIMULATION_SEED', 1, 0);
  const runCount = readInteger('SIMULATION_RUN_COUNT', 1000, 1);
  const runCountsByFailure = Object.fromEntries(FAILURE_TYPES.map((type) => [type, 0]));
  const totals = {};
  let failedRunCount = 0;

  for (let seed = firstSeed; seed < firstSeed + runCount; seed += 1) {
    const { failures, counts } = await runSimulation(seed);
    for (const [name, count] of Object.entries(counts)) {
      totals[name] = (totals[name] ?? 0) + count;
    }
    for (const type of new Set(failures.map((failure) => failure.type))) {
      runCountsByFailure[type] += 1;
    }
    failedRunCount += failures.length > 0 ? 1 : 0;
    if (failures.length > 0 && failedRunCount <= MAX_PRINTED_RUN_COUNT) {
      console.log(`seed ${seed}: ${failures[0].type}: ${failures[0].message}`);
    }
  }

  console.log(formatCounts(totals));
  console.log(formatCounts(runCountsByFailure));
  console.log(`${failedRunCount} of ${runCount} runs failed (first seed ${firstSeed})`);
  return failedRunCount;
}

// The exit code stays 1 if the simulation throws or never finishes.
process.exitCode = 1;
simulateSync().then((failedRunCount) => {
  process.exitCode = failedRunCount > 0 ? 1 : 0;
});
