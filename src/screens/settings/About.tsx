import { useNavigation } from '@react-navigation/native';

import { Group, Row } from '~/components/kit';
import { useRuntime } from '~/hooks/useRuntime';
import type { SettingsNavigation } from '~/navigation/types';

export function About() {
  const navigation = useNavigation<SettingsNavigation>();
  const { device } = useRuntime().services;
  return (
    <Group>
      <Row
        icon="lock-closed-outline"
        title="Your data stays on this phone"
        detail="No video is recorded, and nothing is collected. Only the emergency text ever leaves."
      />
      <Row
        icon="cafe-outline"
        title="An aid, not a substitute for rest"
        detail="Nightjar can miss drowsiness. It needs light on your face, can't see through sunglasses, and watches only while it is on screen."
      />
      <Row
        icon="code-slash"
        title="Open-source notices"
        onPress={() => navigation.navigate('OpenSource')}
      />
      <Row
        icon="information-circle-outline"
        title="Version"
        value={device.appVersion}
      />
    </Group>
  );
}
