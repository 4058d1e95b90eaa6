import { test as base, expect, type Locator, type Page } from '@playwright/test';

/** The date of the design mock-ups, a Wednesday. */
export const PREVIEW_TIME = '2027-11-17T09:41:00Z';

/** Logged by react-native-web for the bottom sheet's and the navigator's use of an older prop. */
const LIBRARY_WARNINGS = [
  /props\.pointerEvents is deprecated/,
  /"shadow\*" style props are deprecated/,
];

/** Fails a test in which the page logs an error or a warning. */
export const test = base.extend<{ expectedErrors: RegExp | null; consoleCheck: void }>({
  expectedErrors: [null, { option: true }],
  consoleCheck: [
    async ({ page, expectedErrors }, runTest) => {
      const messages: string[] = [];
      page.on('pageerror', (error) => messages.push(error.message));
      page.on('console', (message) => {
        if (['error', 'warning'].includes(message.type())) messages.push(message.text());
      });
      await runTest();
      const ignoredPatterns = [...LIBRARY_WARNINGS, expectedErrors];
      expect(
        messages.filter((text) => !ignoredPatterns.some((pattern) => pattern?.test(text))),
      ).toEqual([]);
    },
    { auto: true },
  ],
});

/** Opens the preview with the clock running from `time`. `query` holds the preview's parameters. */
export async function openPreview(page: Page, query = '', time = PREVIEW_TIME) {
  // Without this, saving a source file would reload the page in the middle of a test.
  await page.routeWebSocket(/\/(hot|message)/, () => {});
  await page.clock.install({ time });
  await page.goto(`/?${query}`);
  await page.getByRole('button').first().waitFor();
}

export function getButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true });
}

export function getCheckbox(scope: Page | Locator, title: string) {
  return scope.getByRole('checkbox', { name: title, exact: true });
}

/** Drags from the center of `locator` by an offset in pixels. */
export async function dragByOffset(locator: Locator, { x = 0, y = 0 }) {
  await locator.hover();
  const box = await locator.boundingBox();
  const { mouse } = locator.page();
  await mouse.down();
  await mouse.move(box.x + box.width / 2 + x, box.y + box.height / 2 + y, { steps: 16 });
  await mouse.up();
}
