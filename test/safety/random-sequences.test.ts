import {
  createMemoryHarness,
  createSqliteHarness,
  exportBackup,
  MS_PER_DAY,
  readAllRows,
  restoreBytes,
} from './support/harness';
import { expectConsistentDatabase } from './support/invariants';
import { populateLogbook } from './support/populate';
import { createSeededRandom } from './support/random';
import { ARGUMENT_BUILDERS, prepareCall } from './support/use-cases';

const SEEDS = Array.from({ length: 8 }, (_, index) => index);
const STEP_COUNT = 60;

// Use cases that add rows are drawn more often, or else deletions would keep the logbook nearly empty.
const WEIGHTED_USE_CASES = [...ARGUMENT_BUILDERS.keys()].flatMap((useCase) =>
  Array(/^(save|add)/.test(useCase.name) ? 4 : 1).fill(useCase),
);

/** Equal seeds run the same step on harnesses that hold equal data. */
async function runStep(harness, seed) {
  const random = createSeededRandom(seed);
  harness.now += random.nextInt(10) * MS_PER_DAY;
  const useCase = random.pickItem(WEIGHTED_USE_CASES);
  const callUseCase = await prepareCall(harness, useCase, random);
  await callUseCase?.();
  return { name: useCase.name, rows: await readAllRows(harness) };
}

test.each(SEEDS)('SQLite and the fake agree after every step (seed %i)', async (seed) => {
  const sqlite = await populateLogbook(await createSqliteHarness());
  const fake = await populateLogbook(createMemoryHarness());
  for (let step = 0; step < STEP_COUNT; step += 1) {
    expect(await runStep(sqlite, `${seed}.${step}`)).toEqual(await runStep(fake, `${seed}.${step}`));
    await expectConsistentDatabase(sqlite);
  }
});

test.each(SEEDS)('export, restore and export again gives the same bytes (seed %i)', async (seed) => {
  const original = await populateLogbook(await createSqliteHarness());
  const restored = await createSqliteHarness();
  for (let step = 1; step <= STEP_COUNT; step += 1) {
    await runStep(original, `${seed}.${step}`);
    if (step % 10 > 0) continue;
    const bytes = await exportBackup(original);
    restored.now = original.now;
    await restoreBytes(restored, bytes);
    expect(String(await exportBackup(restored))).toBe(String(bytes));
    await expectConsistentDatabase(restored);
  }
});
