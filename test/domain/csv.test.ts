import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { addByteOrderMark, formatCsv } from '@jobwren/domain/core/csv';

const roundTripRow = row => Papa.parse(formatCsv([row]), { delimiter: ',' }).data[0];

test.each(['=1+1', '+61 2 5550 0142', '-2+3', '@SUM(A1)', ' =1+1', '\t=1', '=1\n+1'])(
  'the formula %j is written as text',
  cell => {
    expect(roundTripRow([cell])).toEqual([`'${cell}`]);
  },
);

test('negative numbers stay numbers', () => {
  expect(formatCsv([['-12.50', -3]])).toBe('-12.50,-3\r\n');
});

test('commas, quotes, line breaks and any script survive a round trip', () => {
  const row = ['a, b', '6" pipe', 'two\nlines', 'Ngā Kōwhai', '李明', '<b>x</b>'];
  expect(roundTripRow(row)).toEqual(row);
});

test('an empty row is a blank line', () => {
  expect(formatCsv([['a', 'b'], [], ['c', null]])).toBe('a,b\r\n\r\nc,\r\n');
});

test('the byte order mark is added once', () => {
  expect(addByteOrderMark(addByteOrderMark('a'))).toBe('\uFEFFa');
});
