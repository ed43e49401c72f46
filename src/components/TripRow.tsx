import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import type { Trip } from '~/domain/models';
import type { RootNavigation } from '~/navigation/types';
import { modeBadge } from '~/presentation/chip';
import { smsBadge } from '~/presentation/smsReport';
import { tripDigest } from '~/presentation/tripSummary';

import { Icon, Pill, Row } from './kit';

type Props = { trip: Trip; title: string; from: 'Home' | 'History' };

export function TripRow({ trip, title, from }: Props) {
  const navigation = useNavigation<RootNavigation>();
  const sms = smsBadge(trip);
  return (
    <Row
      title={title}
      detail={tripDigest(trip)}
      onPress={() =>
        navigation.navigate('TripSummary', { tripId: trip.id, from })
      }
      accessory={
        <>
          {sms && (
            <View role="img" aria-label={sms.label}>
              <Icon name={sms.icon} color={sms.tone} />
            </View>
          )}
          <Pill {...modeBadge(trip.mode)} />
        </>
      }
    />
  );
}
