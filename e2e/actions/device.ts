import type { Page } from '@playwright/test';
import {
  getSwitchKey,
  type SwitchName,
  type SwitchValue,
} from '../../dev/deviceSwitches';

/** Changes the state of the simulated phone. The value survives `page.reload()`. */
export async function setDeviceSwitch<Name extends SwitchName>(
  page: Page,
  name: Name,
  value: SwitchValue<Name>,
) {
  await page.evaluate(
    ([key, storedValue]) => {
      localStorage.setItem(key, storedValue);
      window.dispatchEvent(new StorageEvent('storage'));
    },
    [getSwitchKey(name), value],
  );
}

export function readDeviceStorage(page: Page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}

/** Sends a link to the running app, without restarting it. */
export function sendAppLink(page: Page, linkPath: string) {
  return page.evaluate(path => {
    const url = new URL(path, location.origin).href;
    new BroadcastChannel('app-links').postMessage(url);
  }, linkPath);
}
