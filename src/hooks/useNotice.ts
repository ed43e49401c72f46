import { useIsFocused } from '@react-navigation/native';

import { NOTICES } from '~/presentation/notices';

import { useNotices } from './stores';

/** The newest notice. The screen in front shows it, since a native sheet covers the root. */
export function useNotice() {
  const focused = useIsFocused();
  const notice = useNotices(({ notices }) => notices.at(-1));
  const dismiss = useNotices((state) => state.dismiss);
  if (!notice || !focused) return null;
  return { message: NOTICES[notice], onDismiss: () => dismiss(notice) };
}
