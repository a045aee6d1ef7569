import type { TranslationKey } from '../../src/i18n/types';
import { createEmailAddress, getButton, getField } from '../actions/accounts';
import { API_URL } from '../support/addresses';
import { test as base } from '../support/screenshots';

interface AccountFixtures {
  person: { name: string; email: string };
  businessName: string;
  pressButton(key: TranslationKey): Promise<void>;
  fillField(key: TranslationKey, value: string): Promise<void>;
  /** Captures the screen once `visibleText` has stopped moving. */
  captureState(name: string, visibleText: string): Promise<void>;
  /** Captures the loading, error and timeout states that `openScreen` shows for `apiPath`. */
  captureRequestStates(
    name: string,
    apiPath: string,
    openScreen: () => Promise<unknown>,
  ): Promise<void>;
}

export const test = base.extend<AccountFixtures>({
  person: ({ usesExtremeData }, provide) =>
    provide(
      usesExtremeData
        ? {
            name: 'Marie-Antoinette von Allmen-Schönenberger',
            email: createEmailAddress('marie-antoinette.vonallmen'),
          }
        : { name: 'Lena Brändli', email: createEmailAddress('lena') },
    ),
  businessName: ({ usesExtremeData }, provide) =>
    provide(
      usesExtremeData
        ? 'Liegenschaftsverwaltung Oberaargau-Emmental und Partner GmbH'
        : 'Atelier Lindhorn GmbH',
    ),
  pressButton: ({ page, t }, provide) =>
    provide(key => getButton(page, t(key)).click()),
  fillField: ({ page, t }, provide) =>
    provide((key, value) => getField(page, t(key)).fill(value)),
  captureState: ({ page, captureScreen }, provide) =>
    provide(async (name, visibleText) => {
      await page
        .getByText(visibleText)
        .filter({ visible: true })
        .last()
        .hover({ trial: true });
      await captureScreen(`accounts-${name}`);
    }),
  captureRequestStates: ({ page, t, captureScreen, captureState }, provide) =>
    provide(async (name, apiPath, openScreen) => {
      const url = API_URL + apiPath;
      await page.route(url, route =>
        route.fulfill({ status: 500, json: { code: 'internal_error' } }),
      );
      await openScreen();
      await captureState(`${name}-error`, t('ui.errorTitles.failed'));

      await page.route(url, () => {});
      await openScreen();
      await page.getByLabel(t('ui.loading')).last().waitFor();
      await captureScreen(`accounts-${name}-loading`);
      await captureState(`${name}-timeout`, t('ui.errorTitles.timeout'));
    }),
});
