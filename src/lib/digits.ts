export type DigitSystem = 'latin' | 'arabic';

const ARABIC_INDIC_SYMBOLS = '٠١٢٣٤٥٦٧٨٩';

/** Replaces Arabic-Indic (U+0660–0669) and Persian (U+06F0–06F9) digits with Latin digits. */
export function normalizeDigits(text: string): string {
  return text.replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16));
}

/** Writes the Latin numbers in `text`, separators included, in `digitSystem`. */
export function convertDigits(text: string, digitSystem: DigitSystem): string {
  if (digitSystem === 'latin') return text;
  return text
    .replace(/(\d),(?=\d)/g, '$1٬')
    .replace(/(\d)\.(?=\d)/g, '$1٫')
    .replace(/\d/g, (digit) => ARABIC_INDIC_SYMBOLS.charAt(Number(digit)));
}
