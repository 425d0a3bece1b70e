import type { ArabicTexts } from '../ArabicTexts';
import type { search as english } from '../en/search';

export const search: ArabicTexts<typeof english> = {};
