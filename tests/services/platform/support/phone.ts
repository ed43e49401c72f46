import { AppState, Platform } from 'react-native';

export const isAndroid = Platform.OS === 'android';

const listeners = new Set();

beforeEach(() => {
  listeners.clear();
  AppState.currentState = 'active';
  AppState.addEventListener = (type, listener) => {
    if (type === 'change') listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
  jest.useFakeTimers();
  jest.clearAllMocks();
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
});

afterEach(() => jest.clearAllTimers());

export function moveApp(state) {
  AppState.currentState = state;
  [...listeners].forEach((listener) => listener(state));
}

export const pass = (ms) => jest.advanceTimersByTimeAsync(ms);

/** Lets promises and native events run but no time pass, as in Android's background. */
export const settle = () => pass(0);
