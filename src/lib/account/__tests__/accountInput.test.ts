import { extractCode, identifierSchema } from '../accountInput';

function parseIdentifier(method, text) {
  return identifierSchema.safeParse({ phone: '', email: '', method, [method]: text }).data
    ?.identifier;
}

it.each([
  '0501234567',
  '٠٥٠١٢٣٤٥٦٧',
  '+966 50 123 4567',
  '00966501234567',
  '\u202D+966 50 123 4567\u202C',
])('reads the phone %j', (text) => {
  expect(parseIdentifier('phone', text)).toBe('+966501234567');
});

it.each([' Name@Example.com ', '\u200Fname@example.com'])('reads the email %j', (text) => {
  expect(parseIdentifier('email', text)).toBe('name@example.com');
});

it.each([
  ['phone', ''],
  ['phone', '05012'],
  ['email', 'name@example'],
])('rejects the %s %j', (method, text) => {
  expect(parseIdentifier(method, text)).toBeUndefined();
});

it.each([
  ['٠٤٨٢١٧', '', '048217'],
  ['048 217', '', '048217'],
  ['رمز التحقق في لقطة: 048217', '', '048217'],
  ['048', '04', '048'],
  ['04', '048', '04'],
  ['99048217', '99', '048217'],
  ['1111110', '111111', '0'],
])('extracts the code of %j typed over %j', (text, previousCode, expectedCode) => {
  expect(extractCode(text, previousCode)).toBe(expectedCode);
});
