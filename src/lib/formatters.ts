import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { ar } from 'date-fns/locale/ar';
import { enUS } from 'date-fns/locale/en-US';

import type { Locale } from '@/types/api';

import { convertDigits, type DigitSystem } from './digits';
import { convertToRiyadhTime } from './riyadhTime';

const DATE_LOCALES = { ar, en: enUS };
const MINUTE_MS = 60_000;

// Hermes on iOS ignores `numberingSystem`, so numbers are formatted in en-US and then converted.
const numberFormat = new Intl.NumberFormat('en-US', { maximumFractionDigits: 2 });

export interface Formatters {
  localizeDigits(text: string): string;
  formatNumber(value: number): string;
  /** Gregorian, in Riyadh time. `pattern` is a date-fns pattern, `d MMMM yyyy` by default. */
  formatDate(instant: string | Date, pattern?: string): string;
  formatTime(instant: string | Date): string;
  /** "3 days ago". Anything more recent than a minute reads as one minute. */
  formatTimeAgo(instant: string): string;
  /** "1:05" for 65 seconds. */
  formatDuration(seconds: number): string;
  getLocalizedName(entity: { nameAr: string; nameEn: string }): string;
}

/** date-fns writes a nominative dual after the preposition, and a masculine "one" for a year. */
function correctArabicDistance(distance: string): string {
  return distance.replace(/ان$/, 'ين').replace(/سنة واحد$/, 'سنة واحدة');
}

export function createFormatters(locale: Locale, digitSystem: DigitSystem): Formatters {
  const dateLocale = DATE_LOCALES[locale];
  const localizeDigits = (text: string): string => convertDigits(text, digitSystem);
  const formatDate = (instant: string | Date, pattern = 'd MMMM yyyy'): string =>
    localizeDigits(format(convertToRiyadhTime(instant), pattern, { locale: dateLocale }));

  return {
    localizeDigits,
    formatNumber: (value) => localizeDigits(numberFormat.format(value)),
    formatDate,
    formatTime: (instant) => formatDate(instant, 'h:mm a'),
    formatTimeAgo: (instant) => {
      const now = Date.now();
      const time = Math.min(Date.parse(instant), now - MINUTE_MS);
      const distance = formatDistanceStrict(time, now, { locale: dateLocale, addSuffix: true });
      return localizeDigits(correctArabicDistance(distance));
    },
    formatDuration: (seconds) =>
      localizeDigits(
        `${Math.floor(seconds / 60)}:${String(Math.floor(seconds % 60)).padStart(2, '0')}`,
      ),
    getLocalizedName: (entity) => (locale === 'ar' ? entity.nameAr : entity.nameEn),
  };
}
