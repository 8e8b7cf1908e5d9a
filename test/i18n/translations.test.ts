import { de } from '@/i18n/de';
import { en } from '@/i18n/en';
import { resolveLanguage } from '@/i18n/translator';

import { createTestFormatting } from '../support/formatter';

function extractPlaceholders(strings) {
  if (typeof strings === 'string') return strings.match(/{{\w+}}|<\/?\w+>/g)?.sort() ?? [];
  return Object.fromEntries(Object.entries(strings).map(([key, value]) => [key, extractPlaceholders(value)]));
}

test('German has exactly the keys and placeholders of English', () => {
  expect(extractPlaceholders(de)).toEqual(extractPlaceholders(en));
});

test.each([
  [null, 'de-AT', 'de'],
  [null, 'fr-FR', 'en'],
  ['en', 'de-DE', 'en'],
])('the choice %s on a %s device gives the language %s', (choice, languageTag, expected) => {
  expect(resolveLanguage(choice, languageTag)).toBe(expected);
});

describe('in German on a German device', () => {
  const { formatter } = createTestFormatting({
    language: 'de',
    locale: { languageTag: 'de-DE', regionCode: 'DE', decimalMark: ',' },
  });

  test('a distance has a decimal comma', () => expect(formatter.formatDistance(1234.5)).toBe('1.234,5 km'));
  test('a month has its German name', () => expect(formatter.formatMonth('2026-03')).toBe('März 2026'));
});
