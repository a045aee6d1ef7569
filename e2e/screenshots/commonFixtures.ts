import { expect, type Route } from '@playwright/test';
import { fulfillAsApi } from '../support/apiResponses';
import { getHeading } from '../support/locators';
import { test as base } from '../support/screenshots';

/** Route handlers that put a screen into the request state of the same name. */
export const ROUTE_HANDLERS = {
  loading: () => {},
  failed: (route: Route) =>
    fulfillAsApi(route, { status: 500, json: { code: 'internal_error' } }),
  forbidden: (route: Route) =>
    fulfillAsApi(route, { status: 403, json: { code: 'role_forbidden' } }),
};

type RequestState = keyof typeof ROUTE_HANDLERS | 'timeout' | 'offline';

interface CommonFixtures {
  /** Captures the screen once `text` is in the viewport and has stopped moving. */
  captureWithText(name: string, text: string): Promise<void>;
  /** Captures the screen as `<name>-<state>` once it shows `state`. */
  captureRequestState(name: string, state: RequestState): Promise<void>;
}

export const test = base.extend<CommonFixtures>({
  captureWithText: ({ page, captureScreen }, provide) =>
    provide(async (name, text) => {
      const element = page.getByText(text).filter({ visible: true }).last();
      await element.scrollIntoViewIfNeeded();
      await expect(element).toBeInViewport();
      await captureScreen(name);
    }),
  captureRequestState: ({ page, t, captureScreen }, provide) =>
    provide(async (name, state) => {
      const marker =
        state === 'loading'
          ? page.getByRole('progressbar', { name: t('ui.loading') })
          : getHeading(page, t(`ui.errorTitles.${state}`));
      await expect(marker.last()).toBeVisible({ timeout: 30_000 });
      await captureScreen(`${name}-${state}`);
    }),
});
