import type { Instant } from '@/domain/moment';
import { DISTANCE_UNITS } from '@/domain/units';

import { DATE_ORDERS } from './cells/date';
import { DECIMAL_MARKS } from './cells/number';
import type { Cell } from './cells/text';
import type { FileVehicle } from './records/record';

/** The possible answers to each question. Until there is an answer, rows are read with the first. */
export const QUESTION_OPTIONS = { distanceUnit: DISTANCE_UNITS, dateOrder: DATE_ORDERS, decimalMark: DECIMAL_MARKS };
export type QuestionId = keyof typeof QUESTION_OPTIONS;
type Choices = { [Id in QuestionId]: (typeof QUESTION_OPTIONS)[Id][number] };

export interface Answers extends Partial<Choices> {
  /** Units of the logbook's currency for one unit of each other currency. */
  rates?: Record<string, number>;
  /** Whether each type of activity is imported. */
  activities?: Record<string, boolean>;
}

/** What reading the rows has shown that the file does not settle. Answered questions are included. */
export interface Findings {
  /** The first cell that raised each question. */
  questions: Map<QuestionId, string>;
  /** The number of rows with an amount in each currency. Null counts those that name none. */
  currencyCounts: Map<string | null, number>;
  vehicles: Map<string, FileVehicle>;
  /** Whether each type of activity was imported. */
  activities: Map<string, boolean>;
}

export interface ReadOptions {
  /** The logbook's currency. */
  currency: string;
  now: Instant;
  answers: Answers;
}

export interface ReadContext extends ReadOptions {
  findings: Findings;
}

export function createReadContext(options: ReadOptions): ReadContext {
  return {
    ...options,
    findings: { questions: new Map(), currencyCounts: new Map(), vehicles: new Map(), activities: new Map() },
  };
}

/** Records that `cell` needs the question `id`, and returns the answer, or else the provisional one. */
export function askQuestion<Id extends QuestionId>(
  { answers, findings }: ReadContext,
  id: Id,
  cell: Cell,
): Choices[Id] {
  if (!findings.questions.has(id)) findings.questions.set(id, String(cell));
  return (answers[id] ?? QUESTION_OPTIONS[id][0]) as Choices[Id];
}

export function listOpenQuestions({ questions }: Findings, answers: Answers): QuestionId[] {
  return [...questions.keys()].filter((id) => answers[id] === undefined);
}

// A wrongly mapped currency column would otherwise ask for a rate for each row.
const MAX_FOREIGN_CURRENCY_COUNT = 20;

export function listForeignCurrencies({ currencyCounts }: Findings, logbookCurrency: string): string[] {
  return [...currencyCounts.keys()]
    .filter((code) => code !== null)
    .filter((code) => code !== logbookCurrency)
    .slice(0, MAX_FOREIGN_CURRENCY_COUNT);
}
