import { useState } from 'react';

import { Group, Pill, Row, SectionTitle } from '~/components/kit';
import type { TripLog } from '~/domain/models';
import { timelineOf } from '~/presentation/timeline';
import type { Calendar } from '~/presentation/times';
import { tripEnds } from '~/presentation/tripSummary';

import { TimelineTrack } from './TimelineTrack';

/** A bad night's list would otherwise bury the rest of the summary. */
const FOLDED_ROWS = 5;

const ICONS = {
  alert: { icon: 'warning', iconColor: 'error' },
  slump: { icon: 'arrow-down-circle', iconColor: 'warning' },
  break: { icon: 'cafe', iconColor: 'warning' },
} as const;

export function Timeline({
  log,
  calendar,
}: {
  log: TripLog;
  calendar: Calendar;
}) {
  const [unfolded, setUnfolded] = useState(false);
  const entries = timelineOf(log, calendar);
  if (entries.length === 0) return null;

  const shown = unfolded ? entries : entries.slice(0, FOLDED_ROWS);
  return (
    <>
      <SectionTitle>Timeline</SectionTitle>
      <Group>
        <TimelineTrack entries={entries} ends={tripEnds(log.trip, calendar)} />
        {shown.map(({ kind, time, detail, badge }, index) => (
          <Row
            key={index}
            {...ICONS[kind]}
            title={time}
            detail={detail}
            accessory={badge && <Pill tone={badge.tone} label={badge.label} />}
          />
        ))}
        {entries.length > FOLDED_ROWS && (
          <Row
            action="tint"
            title={unfolded ? 'Show fewer' : `Show all ${entries.length}`}
            onPress={() => setUnfolded(!unfolded)}
          />
        )}
      </Group>
    </>
  );
}
