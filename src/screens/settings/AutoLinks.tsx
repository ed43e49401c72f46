import { useNavigation } from '@react-navigation/native';

import { Group, Row } from '~/components/kit';
import { ResetAutoButton } from '~/components/ResetAutoButton';
import { useAuto } from '~/hooks/useAuto';
import type { SettingsNavigation } from '~/navigation/types';
import { autoStatus } from '~/presentation/autoReasons';

export function AutoLinks() {
  const navigation = useNavigation<SettingsNavigation>();
  const { reading, baseline } = useAuto();
  return (
    <Group>
      <Row
        icon="sparkles"
        iconColor="auto"
        title="How Auto decides"
        detail={autoStatus(reading, baseline)}
        onPress={() => navigation.navigate('Auto')}
      />
      <ResetAutoButton />
    </Group>
  );
}
