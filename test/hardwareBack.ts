import { act } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

/** Returns a function that presses Android's back button. The latest listener is called first. */
export function mockHardwareBack() {
  const listeners = new Set<BackListener>();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });

  return () =>
    act(async () => {
      [...listeners]
        .reverse()
        .some(listener =>
          listener({ type: 'hardwareBackPress', timeStamp: 0 }),
        );
    });
}
