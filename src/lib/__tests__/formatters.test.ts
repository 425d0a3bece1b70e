import { createFormatters } from '../formatters';

const arabic = createFormatters('ar', 'latin');
const english = createFormatters('en', 'latin');

it('formats an instant as a Gregorian date in Riyadh', () => {
  expect(arabic.formatDate('2027-01-09T22:00:00Z')).toBe('10 يناير 2027');
});

it('keeps the date of a calendar day', () => {
  expect(english.formatDate('2027-01-09')).toBe('9 January 2027');
});

it('formats the time in Riyadh', () => {
  expect(english.formatTime('2027-01-09T13:05:00Z')).toBe('4:05 PM');
});

it('never shows a future time when the server clock is ahead', () => {
  const instant = new Date(Date.now() + 120_000).toISOString();

  expect(english.formatTimeAgo(instant)).toBe('1 minute ago');
});

it('pads the seconds of a duration', () => {
  expect(english.formatDuration(65)).toBe('1:05');
});

it('uses Arabic separators with Arabic-Indic digits', () => {
  expect(createFormatters('ar', 'arabic').formatNumber(1250.5)).toBe('١٬٢٥٠٫٥');
});

it('writes an Arabic dual in the genitive', () => {
  const instant = new Date(Date.now() - 120_000).toISOString();

  expect(arabic.formatTimeAgo(instant)).toBe('منذ دقيقتين');
});

it('writes one Arabic year in the feminine', () => {
  const instant = new Date(Date.now() - 370 * 86_400_000).toISOString();

  expect(arabic.formatTimeAgo(instant)).toBe('منذ سنة واحدة');
});
