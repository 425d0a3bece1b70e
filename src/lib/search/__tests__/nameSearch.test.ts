import { RIYADH_DISTRICTS } from '@/testing/geoBuilders';

import { filterByName } from '../nameSearch';

it.each([
  ['قرطبه', 'قرطبة'],
  ['الاندلس', 'الأندلس'],
  ['حي النرجس', 'النرجس'],
  ['نرجس', 'النرجس'],
  ['al-narjis', 'النرجس'],
  ['An Narjis', 'النرجس'],
])('finds %s as %s', (searchText, expectedName) => {
  const names = filterByName(RIYADH_DISTRICTS, searchText).map(({ nameAr }) => nameAr);

  expect(names).toEqual([expectedName]);
});

it.each(['', ' ', 'حي', 'حي '])('keeps every option for %j', (searchText) => {
  expect(filterByName(RIYADH_DISTRICTS, searchText)).toEqual(RIYADH_DISTRICTS);
});

it.each([
  ['Hittin', ['Hiteen']],
  ['al yasmeen', ['Al Yasmin']],
  ['Ulaya', ['Al Olaya']],
  ['Malga', ['Al Malqa']],
  ['Qortoba', ['Qurtubah']],
  ['oo', []],
])('matches the transliteration %s to %j', (searchText, expectedNames) => {
  const names = ['Hiteen', 'Al Yasmin', 'Al Olaya', 'Al Malqa', 'Qurtubah'];
  const options = names.map((nameEn) => ({ id: nameEn, nameAr: '', nameEn }));

  expect(filterByName(options, searchText).map(({ nameEn }) => nameEn)).toEqual(expectedNames);
});
