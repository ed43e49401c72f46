import { StyleSheet, View } from 'react-native';

import { Card, Divider, SectionTitle } from '~/components/kit';
import { TripRow } from '~/components/TripRow';
import { useTrips } from '~/hooks/stores';
import { momentInMonth, type Calendar } from '~/presentation/times';
import { spacing } from '~/theme/tokens';

type Props = {
  id: string;
  heading: string | null;
  last: boolean;
  calendar: Calendar;
};

/** One slice of its month's card, so that the list can be virtualised by row. */
export function HistoryItem({ id, heading, last, calendar }: Props) {
  const trip = useTrips(({ read }) => read(id)?.trip);
  if (!trip) return null;

  return (
    <View style={heading !== null && styles.month}>
      {heading !== null && <SectionTitle>{heading}</SectionTitle>}
      <Card
        style={[
          styles.slice,
          !heading && styles.openTop,
          !last && styles.openBottom,
        ]}
      >
        <TripRow
          from="History"
          trip={trip}
          title={momentInMonth(trip.startedAt, calendar)}
        />
        {!last && <Divider />}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  month: { gap: spacing.sm, paddingTop: spacing.sm },
  slice: { gap: 0, paddingVertical: 0 },
  openTop: {
    borderTopWidth: 0,
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
  },
  openBottom: {
    borderBottomWidth: 0,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
});
