import { readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';
import { parseArgs } from 'node:util';

import { z } from 'zod';

import { currencySchema } from '@/domain/money';
import { ImportError } from '@/formats/import/import-error';
import { checkFileSize } from '@/formats/import/limits';
import { QUESTION_OPTIONS } from '@/formats/import/questions';

import { runDryImport, type DryRun } from './run-dry-import';

const USAGE = 'Usage: import:dry FILE [--unit km|mi] [--currency CODE] [--dates dmy|mdy] [--decimal .|,]';

const optionsSchema = z.object({
  unit: z.enum(QUESTION_OPTIONS.distanceUnit).optional(),
  currency: z.string().toUpperCase().pipe(currencySchema).optional(),
  dates: z.enum(QUESTION_OPTIONS.dateOrder).optional(),
  decimal: z.enum(QUESTION_OPTIONS.decimalMark).optional(),
});

async function runCommand(): Promise<DryRun> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: Object.fromEntries(Object.keys(optionsSchema.shape).map((name) => [name, { type: 'string' } as const])),
  });
  const [path] = positionals;
  if (path === undefined || positionals.length > 1) throw new Error(USAGE);
  const { data: options, error } = optionsSchema.safeParse(values);
  if (error) throw new Error(`Invalid value for --${error.issues[0]?.path.join()}. ${USAGE}`);

  checkFileSize((await stat(path)).size);
  return runDryImport(
    { name: basename(path), bytes: await readFile(path) },
    {
      currency: options.currency,
      now: Date.now(),
      answers: { distanceUnit: options.unit, dateOrder: options.dates, decimalMark: options.decimal },
    },
  );
}

function printJson(value: unknown): void {
  console.log(JSON.stringify(value, null, 2));
}

runCommand().then(printJson, (error: Error) => {
  printJson({ error: error instanceof ImportError ? error.code : 'invalidCommand', message: error.message });
  console.error(error.message);
  process.exitCode = 1;
});
