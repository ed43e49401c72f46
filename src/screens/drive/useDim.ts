import { useState } from 'react';

import { useDrive } from '~/hooks/stores';

export type Dim = { on: boolean; disabled: boolean; toggle(): void };

/** In the dark the screen is the light on the driver's face, so Dim gives way. */
export function useDim(): Dim {
  const [on, setOn] = useState(false);
  const tooDark = useDrive(({ view }) => view?.banner === 'too_dark');
  if (on && tooDark) setOn(false);
  return { on, disabled: tooDark, toggle: () => setOn(!on) };
}
