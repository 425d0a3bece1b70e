import { normalizeEmail, normalizeInput, normalizeSearchText } from '../input';

it('keeps the leading zero of a code in Arabic-Indic digits', () => {
  expect(normalizeInput('٠٤٨٢١٧')).toBe('048217');
});

it('trims and lower-cases an email address', () => {
  expect(normalizeEmail(' Name@Example.com ')).toBe('name@example.com');
});

it.each([
  ['قرطبه', 'قرطبة'],
  ['الاندلس', 'الأندلس'],
  ['حي النرجس', 'النرجس'],
  ['النَّرجس', 'النرجس'],
  ['al-narjis', 'Al Narjis'],
])('matches the search text %s to %s', (searchText, name) => {
  expect(normalizeSearchText(searchText)).toBe(normalizeSearchText(name));
});
