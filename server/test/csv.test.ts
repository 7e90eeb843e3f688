import { expect, test } from 'vitest';
import { writeCsv } from '../src/csv.ts';

test('scenario 21: accented names are written as UTF-8 after a byte order mark', () => {
  expect(writeCsv([['Café', 'Łódź']], 'en')).toEqual(Buffer.from('\uFEFFCafé,Łódź'));
});

test.each(['-door open', '=1+1', '+49 30 1234567', '@SUM(A1)', ' =1+1', '\r=1+1'])(
  'scenario 21: %j is written as text, after an invisible tab',
  (text) => {
    expect(writeCsv([[text]], 'en').toString()).toBe(`\uFEFF"\t${text}"`);
  },
);

test('a negative number stays a number', () => {
  expect(writeCsv([[51.5, -0.1276, null]], 'en').toString()).toBe('\uFEFF51.5,-0.1276,');
});

test('German uses semicolons and a decimal comma', () => {
  expect(writeCsv([['Tor 1.2', -0.1276]], 'de').toString()).toBe('\uFEFFTor 1.2;-0,1276');
});

test('separators, quotes and line breaks stay within their cell', () => {
  expect(writeCsv([['a,b', 'a;b', 'a"b', 'a\nb']], 'en').toString()).toBe('\uFEFF"a,b","a;b","a""b","a\nb"');
});
