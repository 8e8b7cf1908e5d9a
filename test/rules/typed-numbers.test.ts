import fc from 'fast-check';

import { formatTypedNumber, parseTypedNumber } from '@/domain/typed-number';
import { isCapacityLikelyWh } from '@/domain/vehicle';

describe.each(['.', ','])('on a device whose decimal mark is "%s"', (decimalMark) => {
  const context = { decimalMark, currency: 'EUR' };

  test.each([
    ['kwh', '0,625', 0.625],
    ['kwh', '0.625', 0.625],
    ['kwh', '1.125', 1.125],
    ['kwh', '1,125', 1.125],
    ['odometer', '1.200', 1200],
    ['odometer', '1,200', 1200],
    ['odometer', '1 200', 1200],
    ['odometer', '1\u202f200', 1200],
    ['odometer', "1'200.5", 1200.5],
    ['odometer', '1.200,5', 1200.5],
    ['odometer', '1,200.5', 1200.5],
    ['odometer', '1200.125', 1200.125],
    ['odometer', '1,20,000', 120_000],
    ['odometer', '1.234.567', 1_234_567],
    ['odometer', '0.125', 0.125],
    ['money', '12,50', 12.5],
    ['money', '€12.50', 12.5],
    ['money', '12,50 €', 12.5],
    ['money', '1.200', 1200],
    ['money', '-£3.54', -3.54],
    ['general', '80 %', 80],
    ['general', '１２', 12],
    ['general', '١٢٫٥', 12.5],
    ['general', '−0,1181', -0.1181],
    ['general', ',5', 0.5],
    ['general', '5.', 5],
  ])('%s "%s" is read as %d', (kind, text, expected) => {
    expect(parseTypedNumber(text, kind, context)).toBe(expected);
  });

  test.each([
    '1.2.3',
    '1e9',
    'abc',
    '1,2.3',
    '1.200.5',
    '12 5',
    '--1',
    '-',
    '.',
    '0x10',
    'Infinity',
    '625 Wh',
    '€',
    '12€50',
    '1%2',
  ])('"%s" is not a number', (text) => {
    expect(parseTypedNumber(text, 'general', context)).toBeNaN();
  });

  test('a blank is unknown', () => {
    expect(parseTypedNumber('  ', 'general', context)).toBeNull();
  });

  test('a lone mark is a decimal mark in a currency with three decimals', () => {
    expect(parseTypedNumber(`1${decimalMark}250`, 'money', { decimalMark, currency: 'KWD' })).toBe(1.25);
  });

  test('the device decides a lone mark in any other field', () => {
    expect(parseTypedNumber('1.200', 'general', context)).toBe(decimalMark === '.' ? 1.2 : 1200);
  });

  test('a value shown in a field is read back as the same value', () => {
    const kinds = fc.constantFrom('odometer', 'money', 'kwh', 'general');
    fc.assert(
      fc.property(fc.integer({ min: -2e6, max: 2e6 }), kinds, (thousandths, kind) => {
        const value = thousandths / 1000;
        expect(parseTypedNumber(formatTypedNumber(value, kind, context), kind, context)).toBe(value);
      }),
      { numRuns: 1000 },
    );
  });
});

test.each([
  ['ebike', 625, true],
  ['scooter', 625, true],
  ['ebike', 0.625, false],
  ['car', 100, false],
])('a capacity for type %s of %d kWh is queried: %s', (type, capacityKwh, expected) => {
  expect(isCapacityLikelyWh(type, capacityKwh)).toBe(expected);
});
