import type { ArabicTexts } from '../ArabicTexts';
import type { feed as english } from '../en/feed';

export const feed: ArabicTexts<typeof english> = {};
