import { getButton, test } from '../preview';
import { captureState, openOnDevice } from './capture';

/** react-native-web has no font scale, so this applies each text's `maxFontSizeMultiplier`. */
function scaleTextToMaximum() {
  for (const element of document.querySelectorAll<HTMLElement>('[dir=auto]:not([data-scaled])')) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    let fiber = element[fiberKey].return;
    while (fiber && !fiber.stateNode && !fiber.memoizedProps?.maxFontSizeMultiplier)
      fiber = fiber.return;
    const scale = fiber?.memoizedProps?.maxFontSizeMultiplier ?? 1;
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    if (lineHeight !== 'normal') element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    element.dataset.scaled = '';
  }
}

test('largest text', async ({ page }) => {
  async function captureScaled(name: string) {
    await page.evaluate(scaleTextToMaximum);
    await captureState(page, `app/largest-text-${name}`);
  }
  await openOnDevice(page);
  await captureScaled('calendar');
  await getButton(page, /^Send the budget/).click();
  await captureScaled('task');
  await getButton(page, 'Close').click();
  await getButton(page, 'D-Day').click();
  await captureScaled('dday');
  await getButton(page, 'Back').click();
  await getButton(page, 'Settings').click();
  await captureScaled('settings');
  await getButton(page, /^Backup/).click();
  await page.getByText(/^No backups/).waitFor();
  await captureScaled('backup');
});

test.describe(() => {
  test.use({ expectedErrors: /renderFailure/ });

  test('unexpected error', async ({ page }) => {
    await openOnDevice(page, { query: 'renderFailure' });
    await page.addStyleTag({ content: 'body > :not(#root) { display: none !important; }' });
    await getButton(page, /^Dentist/).click();
    await captureState(page, 'app/unexpected-error');
  });
});
