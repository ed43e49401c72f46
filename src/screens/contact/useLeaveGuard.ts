import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useRef, useState } from 'react';

import { useGoBack } from '~/hooks/useGoBack';

/** Holds back a back button or swipe while there is unsaved text. */
export function useLeaveGuard(unsaved: boolean) {
  const navigation = useNavigation();
  const goBack = useGoBack();
  const [held, setHeld] = useState<NavigationAction | null>(null);
  const released = useRef(false);

  usePreventRemove(unsaved, ({ data: { action } }) => {
    if (released.current) navigation.dispatch(action);
    else setHeld(action);
  });

  return {
    asking: held !== null,
    stay: () => setHeld(null),
    leave() {
      released.current = true;
      setHeld(null);
      if (held) navigation.dispatch(held);
      else goBack();
    },
  };
}
