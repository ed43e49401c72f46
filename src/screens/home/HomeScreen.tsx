import { StyleSheet } from 'react-native';

import {
  Card,
  Group,
  IconButton,
  Pill,
  Row,
  SectionTitle,
} from '~/components/kit';
import { Screen, ScreenTitle } from '~/components/screen';
import { TripRow } from '~/components/TripRow';
import { explainThreshold } from '~/domain/algorithm/threshold';
import { bandAt } from '~/domain/algorithm/timeBand';
import { useAccess, useBaseline, useSettings, useTrips } from '~/hooks/stores';
import { useCalendar } from '~/hooks/useCalendar';
import { useSmsSetup } from '~/hooks/useSmsSetup';
import type { RootScreenProps } from '~/navigation/types';
import { chipBadge } from '~/presentation/chip';
import { driveCountLabel } from '~/presentation/history';
import { contactsDigest, smsSetupBadge } from '~/presentation/smsSetup';
import { recentMoment } from '~/presentation/times';
import { spacing } from '~/theme/tokens';

import { KilledTripCallout } from './KilledTripCallout';
import { StartButton } from './StartButton';

export function HomeScreen({ navigation }: RootScreenProps<'Home'>) {
  const calendar = useCalendar();
  const settings = useSettings((state) => state.settings);
  const baseline = useBaseline((state) => state.baseline);
  const blocked = useAccess((state) => state.cameraGranted === false);
  const tripCount = useTrips(({ ids }) => ids.length);
  const lastTrip = useTrips(({ ids, read }) =>
    ids.length > 0 ? read(ids[0])?.trip : undefined,
  );
  const sms = useSmsSetup();
  const reading = explainThreshold(settings, baseline, bandAt(calendar.now));
  const openSettings = () => navigation.navigate('SettingsSheet');

  return (
    <Screen>
      <ScreenTitle
        title="Nightjar"
        subtitle={blocked ? 'A drive needs the camera.' : 'Ready when you are.'}
        trailing={
          <IconButton
            icon="settings-outline"
            label="Settings"
            onPress={openSettings}
          />
        }
      />
      <KilledTripCallout />
      <Card style={styles.hero}>
        <StartButton />
        <Pill
          {...chipBadge(reading)}
          onPress={
            reading.kind === 'fixed'
              ? openSettings
              : () => navigation.navigate('Auto')
          }
        />
      </Card>
      <Group>
        <Row
          icon="people-outline"
          title="Emergency contacts"
          detail={contactsDigest(sms)}
          accessory={<Pill {...smsSetupBadge(sms)} />}
          onPress={() =>
            navigation.navigate('SettingsSheet', {
              screen: 'Settings',
              params: { section: 'sms' },
            })
          }
        />
        <Row
          icon="stats-chart"
          title="History"
          detail={driveCountLabel(tripCount)}
          onPress={() => navigation.navigate('History')}
        />
      </Group>
      {lastTrip && (
        <>
          <SectionTitle>Last drive</SectionTitle>
          <Group>
            <TripRow
              from="Home"
              trip={lastTrip}
              title={recentMoment(lastTrip.startedAt, calendar)}
            />
          </Group>
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    maxHeight: 560,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
  },
});
