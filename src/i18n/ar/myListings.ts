import type { ArabicTexts } from '../ArabicTexts';
import type { myListings as english } from '../en/myListings';

export const myListings: ArabicTexts<typeof english> = {};
