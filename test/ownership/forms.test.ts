import { convertToKm } from '@/domain/units';
import { createRecurrenceSchema } from '@/screens/expense/expense-schema';
import { createJobSchema, getJobValues } from '@/screens/service/job-schema';
import { BLANK_TASK, createTaskSchema, getTaskValues } from '@/screens/service/task-schema';

import { createTestFormatting } from '../support/formatter';
import { parseMoment } from '../support/logbook';

function createEnvironment(settings = {}) {
  return { ...createTestFormatting(settings), getNow: () => parseMoment('2026-06-15 12:00').at };
}

function getErrors(result) {
  return Object.fromEntries(result.error.issues.map(({ path, message }) => [path[0], message]));
}

describe('the task form', () => {
  function parseTask(values, { initial = { ...BLANK_TASK, title: 'Chain' }, odometerKm = 1220, ...settings } = {}) {
    const environment = createEnvironment(settings);
    const schema = createTaskSchema(environment, initial, { localDate: '2026-06-15', odometerKm });
    return schema.safeParse({ ...getTaskValues(initial, environment.formatter), ...values });
  }

  test.each([
    [{ dueOdometerKm: '1,300' }, { dueOdometerKm: 1300 }],
    [{ intervalKm: '500' }, { dueOdometerKm: 1720 }],
    [
      { intervalKm: '1.000', isRepeating: true },
      { dueOdometerKm: 2220, repeatKm: 1000 },
    ],
    [
      { dueOdometerKm: '1200', intervalKm: '500', isRepeating: true },
      { dueOdometerKm: 1200, repeatKm: 500 },
    ],
    [{ basis: 'date', intervalMonths: '6' }, { dueDate: '2026-12-15' }],
    [{ basis: 'date', dueDate: '2026-08-01', intervalKm: 'abc' }, { dueDate: '2026-08-01' }],
    [
      { basis: 'either', dueOdometerKm: '2000', intervalMonths: '12', isRepeating: true },
      { dueOdometerKm: 2000, dueDate: '2027-06-15', repeatMonths: 12 },
    ],
  ])('reads %j as %j', (values, expected) => {
    expect(parseTask(values).data).toEqual({ ...BLANK_TASK, title: 'Chain', ...expected });
  });

  test.each([
    [{ title: ' ', intervalKm: '500' }, { title: 'Fill this in' }],
    [{}, { dueOdometerKm: 'Enter the odometer or an interval' }],
    [{ intervalKm: '0' }, { intervalKm: 'Enter more than 0' }],
    [{ basis: 'date' }, { dueDate: 'Choose a date or enter an interval' }],
    [{ basis: 'date', intervalMonths: '1.5' }, { intervalMonths: 'Enter a whole number' }],
    [{ dueOdometerKm: '1300', isRepeating: true }, { intervalKm: 'Enter how often it repeats' }],
    [{ intervalKm: '200', isRepeating: true, warningKm: '200' }, { warningKm: 'Enter less than the interval' }],
    [
      { basis: 'date', intervalMonths: '1', isRepeating: true, warningDays: '30' },
      { warningDays: 'Enter less than the interval' },
    ],
  ])('rejects %j with %j', (values, expected) => {
    expect(getErrors(parseTask(values))).toEqual(expected);
  });

  test('does not count an interval from an unknown odometer', () => {
    expect(getErrors(parseTask({ intervalKm: '500' }, { odometerKm: null }))).toEqual({
      dueOdometerKm: 'Fill this in, as the odometer is not known yet',
    });
  });

  test('keeps the stored km when it is saved untouched in miles', () => {
    const initial = { ...BLANK_TASK, title: 'Chain', dueOdometerKm: 1810, repeatKm: 500, warningKm: 70 };
    expect(parseTask({}, { initial, distanceUnit: 'mi' }).data).toEqual(initial);
  });
});

describe('the job form, in miles', () => {
  function parseJob(values, { stored = null, latestCompletion = null, odometerKm = 1220 } = {}) {
    const environment = createEnvironment({ distanceUnit: 'mi' });
    const context = { stored, latestCompletion, task: { title: 'Chain', repeatKm: 500 }, priorState: { odometerKm } };
    const initialValues = getJobValues(context, environment.formatter);
    return createJobSchema(environment, context, odometerKm).safeParse({ ...initialValues, ...values });
  }

  test('makes no reading from an untouched odometer', () => {
    expect(parseJob({}).data).toMatchObject({ odometerKm: 1220, isOdometerReading: false });
  });

  test('makes a reading from a typed odometer', () => {
    const expected = { odometerKm: convertToKm(800, 'mi'), isOdometerReading: true };
    expect(parseJob({ odometerKm: '800' }).data).toMatchObject(expected);
  });

  test.each([true, false])('keeps isOdometerReading %p when only the note is edited', (isOdometerReading) => {
    const stored = { odometerKm: 1310, isOdometerReading };
    expect(parseJob({ note: 'Waxed' }, { stored }).data).toMatchObject(stored);
  });

  test('books a completion in the category of the previous one', () => {
    expect(parseJob({}, { latestCompletion: { category: 'parts' } }).data.category).toBe('parts');
  });

  test('needs the odometer to complete a task that repeats by distance', () => {
    expect(getErrors(parseJob({}, { odometerKm: null }))).toEqual({ odometerKm: 'Fill this in' });
  });
});

test('the form of a repeating expense rejects a next payment that is not after today', () => {
  const schema = createRecurrenceSchema(createEnvironment(), {
    frequency: 'monthly',
    startDate: '2026-06-15',
    nextIndex: 1,
  });
  const values = { amount: '9', category: 'insurance', note: '', frequency: 'monthly', nextDate: '2026-06-15' };
  expect(getErrors(schema.safeParse(values))).toEqual({ nextDate: 'Choose a date after today' });
});
