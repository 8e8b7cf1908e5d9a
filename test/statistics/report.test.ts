import fc from 'fast-check';

import { getPaperSize } from '@/formats/report/report';

import { extractText, renderTestReport } from './support';

/** Puts `text` in every field of a report that takes text. */
function createReport(text) {
  const points = [{ label: text, axisLabel: text, value: 1, valueLabel: text }];
  const figures = [{ label: text, value: text, detail: text }];
  const sections = [
    { kind: 'totals', figures },
    { kind: 'facts', figures },
    { kind: 'table', columns: [{ label: text }], rows: [[text]], totalRow: [text] },
    {
      kind: 'charts',
      charts: ['bar', 'line', 'breakdown'].map((kind) => ({ kind, title: text, detail: text, points })),
    },
  ];
  return {
    title: text,
    subtitle: text,
    sections: sections.map((section) => ({ ...section, title: text, notes: [text] })),
  };
}

function renderSections(...sections) {
  return renderTestReport({ title: 'Title', subtitle: 'Subtitle', sections });
}

test('no text can add an element to a report', () => {
  const listTags = (text) => renderTestReport(createReport(text)).match(/<[^\s>]*/g);
  const fragment = fc.constantFrom('<b>', '</td>', '<!--', '</title>', '"', "'", '&', 'text');
  fc.assert(
    fc.property(fc.string({ unit: fragment, minLength: 1 }), (text) => {
      expect(listTags(text)).toEqual(listTags('plain'));
    }),
  );
});

test('text that looks like a character reference stays text', () => {
  expect(renderTestReport(createReport('&lt;'))).toContain('<h1>&#38;lt;</h1>');
});

test('a section without content is left out, with its title', () => {
  const html = renderSections(
    { kind: 'facts', title: 'Facts', figures: [] },
    { kind: 'table', title: 'Table', columns: [{ label: 'Date' }], rows: [] },
    { kind: 'charts', title: 'Charts', charts: [{ kind: 'bar', title: 'Bars', points: [{ value: 0 }] }] },
  );
  expect(extractText(html).trim()).toBe('Title Subtitle');
});

test('a split table has a header in each block, every row once, and one total', () => {
  const rows = [...'abcdefghijklmnopqrstuvwxyz'].map((letter) => [letter]);
  const sections = [{ kind: 'table', columns: [{ label: 'Header' }], rows, totalRow: ['Total'] }];
  const html = renderTestReport({ title: '', subtitle: '', sections }, { splitsTables: true });
  expect(extractText(html).trim()).toBe('Header a b c d e f g h i j k l m Header n o p q r s t u v w x y z Total');
});

test('a line is not drawn across a missing value', () => {
  const points = [1, 2, null, 3].map((value) => ({ label: '', value }));
  const html = renderSections({ kind: 'charts', charts: [{ kind: 'line', title: 'Line', points }] });
  expect(html.match(/class="dot"/g)).toHaveLength(3);
  expect(html.match(/class="line"/g)).toHaveLength(1);
});

test.each([
  ['US', 'letter'],
  ['CA', 'letter'],
  ['DE', 'a4'],
  [null, 'a4'],
])('the paper size in region %s is %s', (regionCode, paperSize) => {
  expect(getPaperSize(regionCode)).toBe(paperSize);
});
