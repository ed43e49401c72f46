import { View } from 'react-native';

import { Button, Group, Mark, Row, Text } from '~/components/kit';
import { Screen } from '~/components/screen';
import { useAccess, useSettings } from '~/hooks/stores';
import { useAppSize } from '~/hooks/useAppSize';
import type { RootScreenProps } from '~/navigation/types';
import { sizes, spacing } from '~/theme/tokens';
import { themedStyles } from '~/theme/useTheme';

export function WelcomeScreen({ navigation }: RootScreenProps<'Welcome'>) {
  const styles = useStyles();
  const side = useAppSize().compact ? 56 : 88;
  const requestCamera = useAccess((state) => state.requestCamera);
  const update = useSettings((state) => state.update);

  async function allowCamera() {
    const granted = await requestCamera();
    update({ onboardingDone: true });
    navigation.reset({
      routes: granted
        ? [{ name: 'Home' }]
        : [{ name: 'Home' }, { name: 'CameraBlocked' }],
    });
  }

  return (
    <Screen
      footer={
        <>
          <Button title="Allow camera" icon="camera" onPress={allowCamera} />
          <Text variant="caption" color="detail" centered>
            Texts and location are optional, in Settings.
          </Text>
        </>
      }
    >
      <View style={styles.pitch}>
        <View
          style={[
            styles.badge,
            { width: side, height: side, borderRadius: side / 4 },
          ]}
        >
          <Mark width={side * 0.72} color="primary" />
        </View>
        <Text heading={1} variant="largeTitle">
          An alarm for the moment your eyes stay closed
        </Text>
        <Text variant="detail" color="detail">
          Nightjar watches your eyes through the front camera while you drive.
        </Text>
        <Group>
          <Row
            icon="phone-portrait-outline"
            title="Mount the phone facing you"
            detail="Upright or sideways, with your face lit."
          />
          <Row
            icon="lock-closed-outline"
            title="Your video stays on this phone"
            detail="No account, no recording, no internet."
          />
          <Row
            icon="cafe-outline"
            title="An alarm is not rest"
            detail="If it sounds, pull over and take a break."
          />
        </Group>
      </View>
    </Screen>
  );
}

const useStyles = themedStyles((palette) => ({
  pitch: { flexGrow: 1, justifyContent: 'center', gap: spacing.md },
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.night,
    borderColor: palette.line,
    borderWidth: sizes.hairline,
  },
}));
