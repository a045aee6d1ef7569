import { focusManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

/** Replaces the preset's mock of `AppState`. Returns a function that emits each of its arguments. */
export function mockAppState() {
  const listeners = new Set<(state: AppStateStatus) => void>();
  AppState.currentState = 'active';
  focusManager.setFocused(true);
  jest.mocked(AppState.addEventListener).mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });

  return async (...states: AppStateStatus[]) => {
    for (const state of states) {
      AppState.currentState = state;
      await act(async () => listeners.forEach(listener => listener(state)));
    }
  };
}
