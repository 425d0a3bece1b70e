import type { Locale } from '@/types/api';

export const LANGUAGE_NAMES: Record<Locale, string> = { ar: 'العربية', en: 'English' };
