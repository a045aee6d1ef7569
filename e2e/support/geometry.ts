import type { Locator } from '@playwright/test';

/** Returns whether the vertical extents of `first` and `second` intersect. */
export async function hasVerticalOverlap(first: Locator, second: Locator) {
  const firstBox = (await first.boundingBox())!;
  const secondBox = (await second.boundingBox())!;
  return (
    firstBox.y < secondBox.y + secondBox.height &&
    secondBox.y < firstBox.y + firstBox.height
  );
}
