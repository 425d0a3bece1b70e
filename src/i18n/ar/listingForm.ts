import type { ArabicTexts } from '../ArabicTexts';
import type { listingForm as english } from '../en/listingForm';

export const listingForm: ArabicTexts<typeof english> = {};
