import { z } from 'zod';

import { i18n } from '@/i18n';
import { normalizeEmail, normalizeInput } from '@/lib/input';
import { normalizePhone } from '@/lib/phone';

export const CODE_LENGTH = 6;
export const MAX_DISPLAY_NAME_LENGTH = 60;

export function isEmail(identifier: string): boolean {
  return identifier.includes('@');
}

function parseEmail(text: string): string | null {
  return z.email().safeParse(normalizeEmail(text)).data ?? null;
}

/** Yields the E.164 phone or lower-case email of the selected `method`. */
export const identifierSchema = z
  .object({ method: z.enum(['phone', 'email']), phone: z.string(), email: z.string() })
  .transform(({ method, phone, email }, context) => {
    const identifier = method === 'phone' ? normalizePhone(phone) : parseEmail(email);
    if (identifier) return { identifier };
    context.addIssue({
      code: 'custom',
      path: [method],
      message: i18n.t(`account.${method}.invalid`),
    });
    return z.NEVER;
  });

export type IdentifierValues = z.input<typeof identifierSchema>;

export const nameSchema = z.object({
  displayName: z
    .string()
    .trim()
    .refine((name) => normalizeInput(name) !== '', {
      error: () => i18n.t('account.name.required'),
    }),
});

/** The code in typed or pasted `text`. Digits that overflow `previousCode` replace it. */
export function extractCode(text: string, previousCode = ''): string {
  const digits = normalizeInput(text).replace(/\D/g, '');
  const isReplacement = digits.length > CODE_LENGTH && digits.startsWith(previousCode);
  return digits.slice(isReplacement ? previousCode.length : 0).slice(0, CODE_LENGTH);
}
