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

/** Keeps the options whose Arabic or English name contains `searchText`, in any common spelling. */
export function filterByName<Option extends NamedOption>(
  options: Option[],
  searchText: string,
): Option[] {
  if (normalizeSearchText(searchText) === DISTRICT_PREFIX) return [...options];

  const spellings = [searchText, searchText.replace(TRANSLITERATED_ARTICLE, '')];
  const searchKeys = spellings.map(normalizeSearchText);

  return options.filter(({ nameAr, nameEn }) =>
    [nameAr, nameEn]
      .map(normalizeSearchText)
      .some((name) => searchKeys.some((searchKey) => name.includes(searchKey))),
  );
}
