import { countActiveFilters, normalizeFilter } from '../listingFilter';

it('swaps priceMin and priceMax when reversed', () => {
  expect(normalizeFilter({ priceMin: 900, priceMax: 0 })).toEqual({ priceMin: 0, priceMax: 900 });
});

it('swaps areaMin and areaMax when reversed', () => {
  expect(normalizeFilter({ areaMin: 500, areaMax: 90 })).toEqual({ areaMin: 90, areaMax: 500 });
});

it('drops empty criteria', () => {
  const filter = normalizeFilter({ type: [], cityId: undefined, priceMax: 5 });

  expect(filter).toStrictEqual({ priceMax: 5 });
});

it('counts a range or a multiple choice as one criterion', () => {
  expect(countActiveFilters({ priceMin: 0, priceMax: 5, type: ['villa', 'land'] })).toBe(2);
});
