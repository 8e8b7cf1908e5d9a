import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { failStatement, MS_PER_DAY, readAllRows } from './support/harness';
import { expectConsistentDatabase } from './support/invariants';
import { createPopulatedHarness } from './support/populate';
import { createSeededRandom } from './support/random';
import { ARGUMENT_BUILDERS, prepareCall } from './support/use-cases';

const LOGBOOK_DIRECTORY = path.resolve(__dirname, '../../src/logbook');
const USE_CASES = [...ARGUMENT_BUILDERS.keys()];
// Different seeds take different branches, such as an insert or an edit, and a paid or a free charge.
const SEEDS = [1, 2, 3];

function listWritingFunctionNames() {
  return readdirSync(LOGBOOK_DIRECTORY, { recursive: true })
    .filter((name) => name.endsWith('.ts'))
    .flatMap((name) =>
      readFileSync(path.join(LOGBOOK_DIRECTORY, name), 'utf8').split(/^(?:export )?(?:async )?(?:function|const) /m),
    )
    .filter((declaration) => /\blogbook\s*\.runTransaction\b/.test(declaration))
    .map((declaration) => declaration.match(/^\w+/)[0]);
}

async function prepareScenario(useCase, seed) {
  const harness = await createPopulatedHarness();
  // Two occurrences of the repeating expense fall due.
  harness.now += 60 * MS_PER_DAY;
  return { harness, callUseCase: await prepareCall(harness, useCase, createSeededRandom(seed)) };
}

async function recordSuccessfulRun(useCase, seed) {
  const { harness, callUseCase } = await prepareScenario(useCase, seed);
  const initialRows = await readAllRows(harness);
  const statements = [];
  harness.onStatement = (sql) => statements.push(sql);
  await callUseCase();
  harness.onStatement = undefined;
  return { initialRows, statements, finalRows: await readAllRows(harness) };
}

test('every function that starts a transaction is in the registry', () => {
  expect(USE_CASES.map((useCase) => useCase.name).sort()).toEqual(listWritingFunctionNames().sort());
});

describe.each(USE_CASES.map((useCase) => [useCase.name, useCase]))('%s', (_, useCase) => {
  test.each(SEEDS)('a failure of any statement changes nothing, and a retry applies once (seed %i)', async (seed) => {
    const { initialRows, statements, finalRows } = await recordSuccessfulRun(useCase, seed);
    expect(finalRows).not.toEqual(initialRows);
    expect(statements.filter((sql) => sql === 'COMMIT')).toHaveLength(1);

    for (let failingIndex = 0; failingIndex <= statements.indexOf('COMMIT'); failingIndex += 1) {
      const { harness, callUseCase } = await prepareScenario(useCase, seed);
      const { idCount } = harness;
      failStatement(harness, failingIndex);
      await expect(callUseCase()).rejects.toThrow('disk I/O error');
      expect(await readAllRows(harness)).toEqual(initialRows);

      harness.idCount = idCount;
      await callUseCase();
      expect(await readAllRows(harness)).toEqual(finalRows);
      await expectConsistentDatabase(harness);
    }
  });
});

describe('a double tap on Save', () => {
  const formUseCases = USE_CASES.filter(({ name }) => /^(save|add|update|complete)/.test(name));

  test.each(formUseCases.map((useCase) => [useCase.name, useCase]))('applies %s once', async (_, useCase) => {
    for (const seed of SEEDS) {
      const { finalRows } = await recordSuccessfulRun(useCase, seed);
      const { harness, callUseCase } = await prepareScenario(useCase, seed);
      await Promise.all([callUseCase(), callUseCase()]);
      expect(await readAllRows(harness)).toEqual(finalRows);
      await expectConsistentDatabase(harness);
    }
  });
});
