import type { Page } from '@playwright/test';

import { openPreview, test } from '../preview';

const DEVICES = {
  phone: { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  smallPhone: { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
  tabletPortrait: { width: 834, height: 1194, insets: { top: 24, bottom: 20 } },
  tabletLandscape: { width: 1194, height: 834, insets: { top: 24, bottom: 20 } },
};

const MAX_FRAME_COUNT = 8;

interface DeviceOptions {
  device?: keyof typeof DEVICES;
  query?: string;
  time?: string;
}

/** Opens the preview with the size and safe-area insets of `device`. */
export async function openOnDevice(
  page: Page,
  { device = 'phone', query, time }: DeviceOptions = {},
) {
  const { insets, ...size } = DEVICES[device];
  await page.setViewportSize(size);
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await openPreview(page, query, time);
}

/** Writes `screenshots/<name>-<theme>.png` once two consecutive frames are identical. */
export async function captureState(page: Page, name: string) {
  const path = `screenshots/${name}-${test.info().project.name}.png`;
  let previousImage = await page.screenshot();
  for (let frameIndex = 0; frameIndex < MAX_FRAME_COUNT; frameIndex += 1) {
    await page.evaluate(waitForTransitionFrames);
    const image = await page.screenshot({ path });
    if (image.equals(previousImage)) return;
    previousImage = image;
  }
}

/** A sheet measures itself for several frames before it starts to move. */
async function waitForTransitionFrames() {
  await document.fonts.ready;
  for (let frameIndex = 0; frameIndex < 15; frameIndex += 1)
    await new Promise(requestAnimationFrame);
}
