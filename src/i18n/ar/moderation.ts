import type { ArabicTexts } from '../ArabicTexts';
import type { moderation as english } from '../en/moderation';

export const moderation: ArabicTexts<typeof english> = {};
