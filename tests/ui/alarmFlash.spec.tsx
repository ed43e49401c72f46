import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { settle } from './support/actions';
import { openDrive } from './support/app';

async function ring(reduceMotion) {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(reduceMotion);
  const { eyes } = await openDrive();
  await eyes(['closed', 2.2]);
}

/** On Jest's own clock. */
function flashesInFiveSeconds() {
  const dark = Array.from({ length: 51 }, () => {
    act(() => jest.advanceTimersByTime(100));
    return getAnimatedStyle(screen.getByTestId('alarm-flash')).opacity > 0.5;
  });
  return dark.filter((now, index) => now && dark[index - 1] === false).length;
}

test('the alert flashes once a second, until Reduce Motion is switched on', async () => {
  await ring(false);
  expect(flashesInFiveSeconds()).toBe(5);

  const [, onChange] = AccessibilityInfo.addEventListener.mock.calls.findLast(
    ([event]) => event === 'reduceMotionChanged',
  );
  await settle(() => onChange(true));
  expect(flashesInFiveSeconds()).toBe(0);
});

test('under Reduce Motion the alert is steady from the start', async () => {
  await ring(true);
  expect(flashesInFiveSeconds()).toBe(0);
});
