import { useState } from 'react';

import {
  Button,
  Callout,
  ConfirmButton,
  Group,
  Pill,
  Row,
  StatTiles,
} from '~/components/kit';
import { BackLink, Screen, ScreenTitle } from '~/components/screen';
import { durationSec } from '~/domain/trips/measures';
import { useTrips } from '~/hooks/stores';
import { useCalendar } from '~/hooks/useCalendar';
import { useGoBack } from '~/hooks/useGoBack';
import { useStartDrive } from '~/hooks/useStartDrive';
import type { RootScreenProps } from '~/navigation/types';
import { modeBadge } from '~/presentation/chip';
import { lessonLine } from '~/presentation/lesson';
import { durationLabel, secondsLabel } from '~/presentation/quantities';
import { smsOutcome } from '~/presentation/smsReport';
import {
  eyesSeenLabel,
  thresholdSpan,
  tripHeadlines,
  tripSpan,
} from '~/presentation/tripSummary';

import { Timeline } from './Timeline';

export function TripSummaryScreen({
  navigation,
  route,
}: RootScreenProps<'TripSummary'>) {
  const { tripId, from } = route.params;
  const calendar = useCalendar();
  const startDrive = useStartDrive();
  const goBack = useGoBack();
  const stored = useTrips(({ read }) => read(tripId));
  // A deleted trip stays drawn while its screen slides away.
  const [opened] = useState(stored);
  const log = stored ?? opened;
  const remove = useTrips((state) => state.remove);
  if (!log) return null;

  const { trip } = log;
  const sms = smsOutcome(trip);
  const offersRestart = from === 'Drive' && trip.state === 'interrupted';

  function deleteTrip() {
    goBack();
    remove(tripId);
  }

  return (
    <Screen
      header={from === 'History' && <BackLink to={from} />}
      footer={
        <>
          {offersRestart && <Button title="Start drive" onPress={startDrive} />}
          <Button
            title="Done"
            variant={offersRestart ? 'secondary' : 'primary'}
            onPress={() => navigation.popTo('Home')}
          />
        </>
      }
    >
      <ScreenTitle
        title="Trip summary"
        subtitle={tripSpan(trip, calendar)}
        trailing={<Pill {...modeBadge(trip.mode)} />}
      />
      {tripHeadlines(trip).map((message) => (
        <Callout
          key={message.title}
          message={message}
          announced={from === 'Drive'}
        />
      ))}
      <StatTiles
        stats={[
          { label: 'Duration', value: durationLabel(durationSec(trip)) },
          {
            label: 'Alerts',
            value: String(trip.alertCount),
            color: trip.alertCount > 0 ? 'error' : 'text',
          },
          {
            label: 'Longest closure',
            value: secondsLabel(trip.longestClosureSec),
          },
          { label: 'Threshold', value: thresholdSpan(trip) },
        ]}
      />
      <Timeline log={log} calendar={calendar} />
      <Group>
        <Row
          icon="scan-outline"
          title="Eyes seen"
          value={eyesSeenLabel(trip)}
        />
        <Row
          icon={sms.icon}
          iconColor={sms.tone}
          title={sms.title}
          detail={sms.detail}
        />
        <Row icon="sparkles" iconColor="auto" {...lessonLine(trip)} />
      </Group>
      <ConfirmButton
        title="Delete trip"
        question="Delete this trip?"
        consequence="The trip and its alerts are removed for good. What Auto has learned stays."
        confirmTitle="Delete"
        onConfirm={deleteTrip}
      />
    </Screen>
  );
}
