import type { ArabicTexts } from '../ArabicTexts';
import type { account as english } from '../en/account';

export const account: ArabicTexts<typeof english> = {};
