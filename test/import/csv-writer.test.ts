import fc from 'fast-check';
import Papa from 'papaparse';

import { formatCsv, formatCsvRows, unescapeFormula } from '@/formats/csv-writer';

test('a decimal-dot locale gets commas, a byte order mark and CRLF', () => {
  const rows = [
    ['Place', 'kWh', 'Cost'],
    ['Café, north', 12.5, null],
  ];
  expect(formatCsv(rows, '.')).toBe('\uFEFFPlace,kWh,Cost\r\n"Café, north",12.5,\r\n');
});

test('a decimal-comma locale gets semicolons, and a negative amount stays a number', () => {
  expect(formatCsvRows([['Home', 12.5, -3.54]], ',')).toBe('Home;12,5;-3,54\r\n');
});

test('floating-point noise and exponents are not written', () => {
  expect(formatCsvRows([[0.1 + 0.2, 1e-9]], '.')).toBe('0.3,0.000000001\r\n');
});

test.each(['=SUM(A1)', '+49 30', '-2+3', '@cmd', ' =1+1', '\tx', '=1\n+2'])('%j is kept as text', (text) => {
  const [[cell]] = Papa.parse(formatCsvRows([[text, 'x']], '.'), { delimiter: ',' }).data;
  expect(cell).toBe(`'${text}`);
});

test('unescapeFormula restores any text', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom("'", '=', '-', ' ', '\t', 'a', '"', ',') }), (text) => {
      const [[cell]] = Papa.parse(formatCsvRows([[text, 'x']], '.'), { delimiter: ',' }).data;
      expect(unescapeFormula(cell)).toBe(text);
    }),
  );
});
