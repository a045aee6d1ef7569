import { createEmailAddress } from '../actions/accounts';
import { API_URL } from '../support/addresses';
import { ROUTE_HANDLERS, test as base } from './commonFixtures';

interface AccountFixtures {
  person: { name: string; email: string };
  businessName: string;
  /** `captureWithText` with the prefix `accounts-` before `name`. */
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
  captureState: ({ captureWithText }, provide) =>
    provide((name, text) => captureWithText(`accounts-${name}`, text)),
  captureRequestStates: ({ page, captureRequestState }, provide) =>
    provide(async (name, apiPath, openScreen) => {
      for (const state of ['failed', 'loading'] as const) {
        await page.route(API_URL + apiPath, ROUTE_HANDLERS[state]);
        await openScreen();
        await captureRequestState(`accounts-${name}`, state);
      }
      await captureRequestState(`accounts-${name}`, 'timeout');
    }),
});
