import type { Page } from '@playwright/test';

export function getPlaybackPositionSec(page: Page) {
  return page
    .locator('video')
    .first()
    .evaluate((video: HTMLVideoElement) => video.currentTime);
}
