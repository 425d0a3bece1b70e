import { formatPhone, normalizePhone } from '../phone';

it.each([
  '0501234567',
  '٠٥٠١٢٣٤٥٦٧',
  '+966 50 123 4567',
  '00966501234567',
  '501234567',
  '\u202D+966 50 123 4567\u202C',
])('normalizes %j to E.164', (text) => {
  expect(normalizePhone(text)).toBe('+966501234567');
});

it.each(['', '05012', 'call 0501234567'])('rejects %j', (text) => {
  expect(normalizePhone(text)).toBeNull();
});

it('isolates a displayed number from the Arabic text around it', () => {
  expect(formatPhone('+966501234567')).toBe('\u2066+966 50 123 4567\u2069');
});
