import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { Vibration } from 'react-native';

import type { Vibrator } from '~/services/types';

import { onForegroundChange } from './foreground';
import { warnThat } from './warn';

/** Android reads this as wait, buzz, rest; iOS as the gaps between fixed buzzes. */
const ALERT_PATTERN_MS = [0, 700, 300];
const BUZZ_MS = 800;

/** Warnings use plain vibration, because iOS mutes haptics while the camera runs. */
export function createVibrator(): Vibrator {
  let looping = false;

  function loop() {
    looping = true;
    Vibration.vibrate(ALERT_PATTERN_MS, true);
  }

  // Android cancels an app's vibration when the screen goes off.
  onForegroundChange((inForeground) => {
    if (inForeground && looping) loop();
  });

  // On Android any new vibration, a haptic tap too, would end the pattern.
  return {
    loop,
    buzz() {
      if (!looping) Vibration.vibrate(BUZZ_MS);
    },
    tap() {
      if (looping) return;
      impactAsync(ImpactFeedbackStyle.Light).catch(warnThat('Haptics failed.'));
    },
    stop() {
      looping = false;
      Vibration.cancel();
    },
  };
}
