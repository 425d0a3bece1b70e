type PluralCategory = 'zero' | 'one' | 'two' | 'few' | 'many' | 'other';

type ArabicKey<Key> = Key extends `${infer Stem}_other` ? `${Stem}_${PluralCategory}` : Key;

/** The keys of the English texts, with each plural expanded to Arabic's six forms. */
export type ArabicTexts<English> = {
  [Key in keyof English as ArabicKey<Key>]: English[Key] extends string
    ? string
    : ArabicTexts<English[Key]>;
};
