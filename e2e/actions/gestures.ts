import type { Locator } from '@playwright/test';

/** Taps `control`, and taps its position again in the first frame that has the button `nextLabel`. */
export async function doubleTap(control: Locator, nextLabel: string) {
  const page = control.page();
  await control.click({ trial: true });
  const { x, y, width, height } = (await control.boundingBox())!;
  const tapPosition = () => page.mouse.click(x + width / 2, y + height / 2);

  await tapPosition();
  await page.waitForFunction(
    label => document.querySelector(`[aria-label="${label}"]`) !== null,
    nextLabel,
  );
  await tapPosition();
}
