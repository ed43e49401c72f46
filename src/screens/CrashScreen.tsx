import type { FallbackProps } from 'react-error-boundary';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button, EmptyState } from '~/components/kit';
import { column } from '~/components/screen';
import { useDrive } from '~/hooks/stores';
import { useAnnouncement } from '~/hooks/useAnnouncement';
import { spoken, type Message } from '~/presentation/message';
import { usePalette } from '~/theme/useTheme';

import { AwakeButton } from './drive/AwakeButton';

const CRASH: Message = {
  tone: 'error',
  icon: 'eye-off-outline',
  title: 'Nightjar is not watching',
  detail:
    'Something went wrong. Your drives and contacts are kept. If you are driving, pull over before you start again.',
};

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const backgroundColor = usePalette().screen;
  // An aborted drive lasts only for as long as its alarm or slump rings.
  const silence = useDrive(
    ({ view, dismissAlarm, tap }) =>
      view && (view.alarmRinging ? dismissAlarm : tap),
  );
  useAnnouncement(spoken(CRASH));

  return (
    <SafeAreaView role="main" style={{ flex: 1, backgroundColor }}>
      <ScrollView contentContainerStyle={column.scrolling}>
        {silence && <AwakeButton onPress={silence} />}
        <EmptyState {...CRASH} />
        {!silence && (
          <Button title="Start again" onPress={resetErrorBoundary} />
        )}
      </ScrollView>
    </SafeAreaView>
  );
}
