import 'react-native-gesture-handler/jestSetup';

import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import { button } from './queries';

/** Runs `action`, then lets promises, transitions and the form's delay finish. */
export async function settle(action = () => {}) {
  await act(async () => void action());
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

export const tap = (name, role = 'button') =>
  settle(() => fireEvent.press(screen.getByRole(role, { name })));

/** Both taps land before the screen has had time to change. */
export async function doubleTap(name) {
  const target = button(name);
  await act(async () => {
    fireEvent.press(target);
    await jest.advanceTimersByTimeAsync(50);
    fireEvent.press(target);
  });
  await settle();
}

export const type = (label, text) =>
  settle(() => fireEvent.changeText(screen.getByLabelText(label), text));

export const holdEndDrive = () =>
  settle(() => fireGestureHandler(getByGestureTestId('end-drive')));
