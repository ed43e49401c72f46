import { useNavigation } from '@react-navigation/native';

import type { Trip } from '~/domain/models';
import type { RootNavigation } from '~/navigation/types';
import { modeBadge } from '~/presentation/chip';
import { smsBadge } from '~/presentation/smsReport';
import { tripDigest } from '~/presentation/tripSummary';

import { Pill, Row } from './kit';
import { SmsMark } from './SmsMark';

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
          {sms && <SmsMark {...sms} />}
          <Pill {...modeBadge(trip.mode)} />
        </>
      }
    />
  );
}
