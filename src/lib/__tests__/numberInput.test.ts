import fc from 'fast-check';

import { createFormatters } from '../formatters';
import { parseIntegerInput } from '../numberInput';

it.each(['45000', '٤٥٬٠٠٠', '۴۵۰۰۰', '45,000', '45،000', '45 000', '45\u00A0000', ' \u200F45000 '])(
  'reads %j as 45000',
  (text) => {
    expect(parseIntegerInput(text)).toEqual({ value: 45_000 });
  },
);

it.each(['١٢٧٫٣٨', '127.38', '126.5', '١٢٧٫٣٨٠'])('rounds %j to 127', (text) => {
  expect(parseIntegerInput(text)).toEqual({ value: 127 });
});

it('reads repeated dots as thousands separators', () => {
  expect(parseIntegerInput('1.250.000')).toEqual({ value: 1_250_000 });
});

it.each([
  ['45,0000', 450_000],
  ['1,250,00', 125_000],
  ['1,25,000', 125_000],
])('reads the edited number %j as %d', (text, expected) => {
  expect(parseIntegerInput(text)).toEqual({ value: expected });
});

it.each(['45.000', '45,00', '127,38'])('reports %j as ambiguous', (text) => {
  expect(parseIntegerInput(text)).toEqual({ value: null, error: 'ambiguousNumber' });
});

it.each(['abc', '-5', '1e6', '1.2.3', '9'.repeat(20)])('reports %j as invalid', (text) => {
  expect(parseIntegerInput(text)).toEqual({ value: null, error: 'invalidNumber' });
});

it('reads blank input as no value', () => {
  expect(parseIntegerInput('  ')).toEqual({ value: null });
});

it.each(['latin', 'arabic'])('reads back any integer formatted in %s digits', (digitSystem) => {
  const { formatNumber } = createFormatters('ar', digitSystem);

  fc.assert(
    fc.property(fc.nat(1_000_000_000), (value) => {
      expect(parseIntegerInput(formatNumber(value))).toEqual({ value });
    }),
    { seed: 1 },
  );
});
