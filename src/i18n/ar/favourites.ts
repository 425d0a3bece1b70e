import type { ArabicTexts } from '../ArabicTexts';
import type { favourites as english } from '../en/favourites';

export const favourites: ArabicTexts<typeof english> = {};
