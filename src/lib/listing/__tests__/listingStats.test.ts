import {
  computeAxisStep,
  computeLikeRatePercent,
  computeWeeklyChangePercent,
} from '../listingStats';

it.each([
  [10, 15, 50],
  [10, 5, -50],
  [0, 5, null],
])('compares a week of %i daily views with the next of %i as %p', (previous, latest, expected) => {
  const views = [999, ...Array(7).fill(previous), ...Array(7).fill(latest)];

  expect(computeWeeklyChangePercent(views.map((value) => ({ views: value })))).toBe(expected);
});

it.each([
  [1, 3, 33.3],
  [0, 0, 0],
  [2, 0, 100],
])('gives %i likes over %i views a rate of %d percent', (likeCount, viewCount, expected) => {
  expect(computeLikeRatePercent(likeCount, viewCount)).toBe(expected);
});

it.each([
  [0, 1],
  [4, 2],
  [82, 30],
  [1_250, 500],
])('covers a maximum of %i with three steps of %i', (maxValue, expected) => {
  expect(computeAxisStep(maxValue, 3)).toBe(expected);
});
