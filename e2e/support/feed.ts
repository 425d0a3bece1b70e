import { expect, type Locator, type Page } from '@playwright/test';

export function getActiveCard(page: Page): Locator {
  return page.locator('[data-testid="feed-card"]:not([aria-hidden="true"])');
}

export async function swipeToNextCard(page: Page): Promise<void> {
  await page.getByTestId('feed-list').evaluate((list) => list.scrollBy(0, list.clientHeight));
  await expect(getActiveCard(page)).toBeInViewport({ ratio: 0.99 });
}

/** The URLs of the videos that are playing and have advanced past their first frame. */
export function listPlayingUrls(page: Page): Promise<string[]> {
  return page
    .locator('video')
    .evaluateAll((videos: HTMLVideoElement[]) =>
      videos.filter((video) => !video.paused && video.currentTime > 0).map(({ src }) => src),
    );
}
