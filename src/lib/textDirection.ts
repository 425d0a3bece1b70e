import type { Locale } from '@/types/api';

/** The script of the first Arabic or Latin letter of `text`, or null if it has neither. */
export function detectTextLocale(text: string): Locale | null {
  const letter = /[A-Za-z\u0621-\u064A\u0671-\u06D3]/.exec(text)?.[0];
  if (!letter) return null;
  return /[A-Za-z]/.test(letter) ? 'en' : 'ar';
}

/** Keeps `text` in left-to-right order inside an Arabic sentence. */
export function isolateLeftToRight(text: string): string {
  return `\u2066${text}\u2069`;
}

/** Keeps a user's text, in either script, from reordering the sentence around it. */
export function isolateText(text: string): string {
  return `\u2068${text}\u2069`;
}
