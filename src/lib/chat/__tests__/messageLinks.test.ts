import { splitMessageText } from '../messageLinks';

it.each([
  ['الموقع: https://example.com/a?b=1، حياك', ['https://example.com/a?b=1']],
  ['(see http://example.com/فيلا-٢).', ['http://example.com/فيلا-٢']],
  ['\u2066https://example.com/a\u2069b', ['https://example.com/a']],
  ['\u202D050\u00A0123\u00A04567\u202C', ['tel:+966501234567']],
  ['رقمي 0501234567', ['tel:+966501234567']],
  ['رقمي٠٥٠ ١٢٣ ٤٥٦٧', ['tel:+966501234567']],
  ['+966 50 123 4567 5 مساءً', ['tel:+966501234567']],
  ['00966501234567 0551234567', ['tel:+966501234567', 'tel:+966551234567']],
  ['+971 50 123 4567', ['tel:+971501234567']],
  ['السعر 500000000 أو 1 050 000 000', []],
  ['رقم الصك 310501234567', []],
  ['laqta://sign-in and javascript:void(0)', []],
])('finds the links of "%s"', (text, expectedUrls) => {
  expect(splitMessageText(text).flatMap(({ url }) => url ?? [])).toEqual(expectedUrls);
});

it('keeps the groups of a phone number in order inside Arabic text', () => {
  const segments = splitMessageText('رقمي ٠٥٠ ١٢٣ ٤٥٦٧ بعد ٥');

  expect(segments.map(({ text }) => text)).toEqual([
    'رقمي ',
    '\u2066050\u00A0123\u00A04567\u2069',
    ' بعد ٥',
  ]);
});
