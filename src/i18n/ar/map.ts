import type { ArabicTexts } from '../ArabicTexts';
import type { map as english } from '../en/map';

export const map: ArabicTexts<typeof english> = {};
