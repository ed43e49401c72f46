import { View } from 'react-native';

import {
  Callout,
  Card,
  Group,
  Pill,
  Row,
  SectionTitle,
  Spread,
  Text,
} from '~/components/kit';
import { ResetAutoButton } from '~/components/ResetAutoButton';
import { BackLink, Screen, ScreenTitle } from '~/components/screen';
import { useSettings } from '~/hooks/stores';
import { useAuto } from '~/hooks/useAuto';
import { dayCurve } from '~/presentation/autoCharts';
import {
  autoOffNote,
  autoReasons,
  autoStatus,
  limitNote,
} from '~/presentation/autoReasons';
import { BAND_BADGES } from '~/presentation/chip';
import { secondsLabel } from '~/presentation/quantities';

import { BlinkChart } from './BlinkChart';
import { DayCurveChart } from './DayCurveChart';
import { LearningProgress } from './LearningProgress';

export function AutoScreen({ backTo }: { backTo: string }) {
  const { reading, settings, baseline, calendar } = useAuto();
  const update = useSettings((state) => state.update);
  const value = secondsLabel(reading.sec);
  const off = autoOffNote(settings.sensitivity);
  const limit = limitNote(reading);

  return (
    <Screen header={<BackLink to={backTo} />}>
      <ScreenTitle title="Auto" subtitle={autoStatus(reading, baseline)} />
      {off && (
        <Callout
          message={off}
          action={{
            title: 'Use Auto',
            onPress: () => update({ sensitivity: 'auto' }),
          }}
        />
      )}
      {reading.kind === 'learning' && (
        <LearningProgress done={reading.completedTrips} />
      )}
      <Card>
        <Spread>
          <View accessible style={{ flexShrink: 1 }}>
            <Text variant="captionStrong" color="detail">
              Alarm after eyes closed for
            </Text>
            <Text variant="largeTitle" color="auto">
              {value}
            </Text>
          </View>
          <Pill {...BAND_BADGES[reading.band]} />
        </Spread>
        <DayCurveChart {...dayCurve(settings, baseline, calendar)} />
      </Card>
      {limit && <Callout message={limit} />}
      <SectionTitle>{`Why ${value}`}</SectionTitle>
      <Group>
        {autoReasons(reading, baseline, calendar).map((reason) => (
          <Row key={reason.title} {...reason} />
        ))}
      </Group>
      <BlinkChart baseline={baseline} />
      <ResetAutoButton />
    </Screen>
  );
}
