import { normalizeInput } from './input';

export type NumberInputError = 'invalidNumber' | 'ambiguousNumber';

/** `value` is null for empty input and for an error; `error` is a key of the `common` texts. */
interface ParsedNumber {
  value: number | null;
  error?: NumberInputError;
}

/** "45.000" is 45 or 45,000; "45,00" is 45, or "45,000" with a digit deleted. */
const AMBIGUOUS_NUMBER = /^([1-9]\d{0,2}\.\d{3}|\d+,\d{1,2})$/;

/** Each pattern captures the integer part and then the fraction. */
const NUMBER_PATTERNS = [
  /^(\d{1,3}(?:[, ]\d{3})+)(?:[.٫](\d*))?$/, // 1,250,000.5 and 1 250 000
  /^(\d{1,3}(?:\.\d{3}){2,})(?:[,٫](\d*))?$/, // 1.250.000,5
  /^(\d+)(?:[.٫](\d*))?$/, // 127.38
  /^(\d+(?:,\d+)+)$/, // 45,0000 and 1,250,00: a formatted number after an edit
];

/** Reads a non-negative number as people type it, rounded to an integer. */
export function parseIntegerInput(text: string): ParsedNumber {
  const input = normalizeInput(text).replace(/[٬،]/g, ',');
  if (!input) return { value: null };
  if (AMBIGUOUS_NUMBER.test(input)) return { value: null, error: 'ambiguousNumber' };

  const match = NUMBER_PATTERNS.map((pattern) => pattern.exec(input)).find(Boolean);
  if (!match) return { value: null, error: 'invalidNumber' };

  const [, integerPart = '', fraction = ''] = match;
  const value = Math.round(Number(`${integerPart.replace(/\D/g, '')}.${fraction}`));
  return Number.isSafeInteger(value) ? { value } : { value: null, error: 'invalidNumber' };
}
