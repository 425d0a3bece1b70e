import { normalizeDigits } from './digits';

const INVISIBLE_CHARACTERS = /[\u061C\u200B-\u200F\u202A-\u202E\u2066-\u2069\uFEFF]/g;
const ARABIC_DIACRITICS_AND_TATWEEL = /[\u064B-\u065F\u0670\u0640]/g;

/** Removes the direction marks and outer spaces that pasting adds, and makes digits Latin. */
export function normalizeInput(text: string): string {
  return normalizeDigits(text.normalize('NFKC').replace(INVISIBLE_CHARACTERS, '')).trim();
}

export function normalizeEmail(text: string): string {
  return normalizeInput(text).toLowerCase();
}

/** Folds the spellings of a city or district name into one, for substring matching. */
export function normalizeSearchText(text: string): string {
  return normalizeInput(text)
    .toLowerCase()
    .replace(ARABIC_DIACRITICS_AND_TATWEEL, '')
    .replace(/[أإآٱ]/g, 'ا')
    .replace(/ة/g, 'ه')
    .replace(/ى/g, 'ي')
    .replace(/^حي\s+/, '')
    .replace(/[\s'’-]/g, '');
}
