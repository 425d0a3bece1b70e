import type { ArabicTexts } from '../ArabicTexts';
import type { details as english } from '../en/details';

export const details: ArabicTexts<typeof english> = {};
