import type { Schemas } from '@/types/api';

export type StatDay = Schemas['ListingStatDay'];
export type StatMetric = 'views' | 'likes';

export const WEEK_DAY_COUNT = 7;

export function sumMetric(days: StatDay[], metric: StatMetric): number {
  return days.reduce((total, day) => total + day[metric], 0);
}

/** The views of the last week against the week before, or null if that one had none. */
export function computeWeeklyChangePercent(days: StatDay[]): number | null {
  const views = sumMetric(days.slice(-WEEK_DAY_COUNT), 'views');
  const previousViews = sumMetric(days.slice(-2 * WEEK_DAY_COUNT, -WEEK_DAY_COUNT), 'views');
  return previousViews === 0 ? null : Math.round((views / previousViews - 1) * 100);
}

/** At most 100, because a result card can be favourited without a view being counted. */
export function computeLikeRatePercent(likeCount: number, viewCount: number): number {
  return Math.round((likeCount / Math.max(viewCount, likeCount, 1)) * 1000) / 10;
}

/** The smallest round, whole step with which `sectionCount` sections reach `maxValue`. */
export function computeAxisStep(maxValue: number, sectionCount: number): number {
  const exactStep = Math.max(maxValue / sectionCount, 1);
  const magnitude = 10 ** Math.floor(Math.log10(exactStep));
  return Math.ceil(exactStep / magnitude) * magnitude;
}
