import { normalizeSearchText } from '@/lib/input';

export interface NamedOption {
  id: string;
  nameAr: string;
  nameEn: string;
}

/** People type it before a district's name, so by itself it is not a search yet. */
const DISTRICT_PREFIX = 'حي';

/** English names write the article as Al or, before some letters, as Ar, As, Ad and so on. */
const TRANSLITERATED_ARTICLE = /\ba(?:l|dh?|n|r|sh?|th?|z)[\s-]+(?=\w)/gi;

/** Reduces a transliteration to its consonants, on which Hittin and Hiteen agree. */
function extractConsonants(text: string): string {
  return normalizeSearchText(text.replace(TRANSLITERATED_ARTICLE, ''))
    .replace(/ah$|[aeiou]/g, '')
    .replace(/[gjq]/g, 'k')
    .replace(/(.)\1+/g, '$1');
}

function filterByConsonants<Option extends NamedOption>(
  options: Option[],
  searchText: string,
): Option[] {
  const consonants = extractConsonants(searchText);
  if (!consonants) return [];
  return options.filter(({ nameEn }) => extractConsonants(nameEn).startsWith(consonants));
}

/** Keeps the options whose Arabic or English name contains `searchText`, in any common spelling. */
export function filterByName<Option extends NamedOption>(
  options: Option[],
  searchText: string,
): Option[] {
  if (normalizeSearchText(searchText) === DISTRICT_PREFIX) return [...options];

  const spellings = [searchText, searchText.replace(TRANSLITERATED_ARTICLE, '')];
  const searchKeys = spellings.map(normalizeSearchText);
  const matches = options.filter(({ nameAr, nameEn }) =>
    [nameAr, nameEn]
      .map(normalizeSearchText)
      .some((name) => searchKeys.some((searchKey) => name.includes(searchKey))),
  );
  return matches.length > 0 ? matches : filterByConsonants(options, searchText);
}
