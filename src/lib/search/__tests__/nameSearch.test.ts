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
