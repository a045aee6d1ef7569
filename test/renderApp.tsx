import { CommonActions } from '@react-navigation/native';
import { act, render, waitFor } from '@testing-library/react-native';
import { App } from '../App';
import { navigationRef } from '../src/navigation/navigationRef';
import type { RootStackParamList } from '../src/navigation/types';
import { type AppOptions, prepareApp } from './prepareApp';

type Route = {
  [Name in keyof RootStackParamList]: undefined extends RootStackParamList[Name]
    ? [name: Name, params?: RootStackParamList[Name]]
    : [name: Name, params: RootStackParamList[Name]];
}[keyof RootStackParamList];

export interface RenderAppOptions extends AppOptions {
  route?: Route;
}

function getStartRouteName({
  signedIn,
  accounts,
  activeAccountId,
}: AppOptions): keyof RootStackParamList {
  if (signedIn === false) {
    return 'Welcome';
  }
  return activeAccountId === null || accounts?.length === 0
    ? 'AccountPicker'
    : 'Tabs';
}

/** Renders the whole app, waits for its start screen and opens `route` above it. */
export async function renderApp({ route, ...options }: RenderAppOptions = {}) {
  const context = await prepareApp(options);
  const { unmount } = render(<App services={context.services} />);

  await waitFor(() =>
    expect(
      navigationRef.isReady() && navigationRef.getRootState()?.routes[0].name,
    ).toBe(getStartRouteName(options)),
  );
  if (route) {
    const [name, params] = route;
    await act(async () =>
      navigationRef.dispatch(CommonActions.navigate(name, params)),
    );
  }
  return { ...context, unmount };
}
