import { useNavigation } from '@react-navigation/native';

import { Callout } from '~/components/kit';
import { useTrips } from '~/hooks/stores';
import type { RootNavigation } from '~/navigation/types';
import { KILLED_TRIP } from '~/presentation/tripSummary';

/** Points once to the trip that the app was killed in. */
export function KilledTripCallout() {
  const navigation = useNavigation<RootNavigation>();
  const tripId = useTrips((state) => state.killedTripId);
  const acknowledge = useTrips((state) => state.acknowledgeKilledTrip);
  if (!tripId) return null;

  const openSummary = () => {
    acknowledge();
    navigation.navigate('TripSummary', { tripId, from: 'Home' });
  };
  return (
    <Callout
      announced
      message={KILLED_TRIP}
      action={{ title: 'See the summary', onPress: openSummary }}
      onDismiss={acknowledge}
    />
  );
}
