import type { ArabicTexts } from '../ArabicTexts';
import type { inspection as english } from '../en/inspection';

export const inspection: ArabicTexts<typeof english> = {};
