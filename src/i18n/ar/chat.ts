import type { ArabicTexts } from '../ArabicTexts';
import type { chat as english } from '../en/chat';

export const chat: ArabicTexts<typeof english> = {};
