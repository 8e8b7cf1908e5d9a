import { getTaskSuggestions, selectTaskSuggestions } from '@/domain/service/suggestions';
import { describeInterval } from '@/screens/service/describe-task';

import { createTestFormatting } from '../support/formatter';

function selectNames(query) {
  const defaults = { type: 'ebike', unit: 'km', taskTitles: [], hasJobs: false, getTitle: (name) => name };
  return selectTaskSuggestions({ ...defaults, ...query }).map(({ name }) => name);
}

test.each([
  ['ebike', ['chain', 'brakePads', 'tyres']],
  ['car', ['tyres', 'cabinFilter', 'brakeFluid']],
])('a new %s is offered %j', (type, expected) => {
  expect(selectNames({ type })).toEqual(expected);
});

test('the other suggestions stay after one is added', () => {
  expect(selectNames({ taskTitles: ['chain'] })).toEqual(['brakePads', 'tyres']);
});

test.each([{ taskTitles: ['Fork service'] }, { hasJobs: true }])('a vehicle with %j is offered none', (query) => {
  expect(selectNames(query)).toEqual([]);
});

test('suggested distances are round in miles', () => {
  const formatting = createTestFormatting({ distanceUnit: 'mi' });
  expect(getTaskSuggestions('car', 'mi').map((suggestion) => describeInterval(suggestion, formatting))).toEqual([
    'every 6,000 mi',
    'every 20,000 mi or 24 months',
    'every 24 months',
  ]);
});
