import { useIsFocused } from '@react-navigation/native';
import { View, type ViewProps } from 'react-native';

import { useNotices } from '~/hooks/stores';
import { NOTICES } from '~/presentation/notices';

import { Callout } from './kit';

/** The newest notice. Each screen hosts it, since a native sheet covers the root. */
export function Notices({ style }: Pick<ViewProps, 'style'>) {
  const focused = useIsFocused();
  const notice = useNotices(({ notices }) => notices.at(-1));
  const dismiss = useNotices((state) => state.dismiss);
  if (!notice || !focused) return null;

  return (
    <View style={style}>
      <Callout
        announced
        message={NOTICES[notice]}
        onDismiss={() => dismiss(notice)}
      />
    </View>
  );
}
