import { FlatList, StyleSheet, View } from 'react-native';

import { EmptyState } from '~/components/kit';
import { BackLink, ScreenFrame, ScreenTitle } from '~/components/screen';
import { useTrips } from '~/hooks/stores';
import { useCalendar } from '~/hooks/useCalendar';
import { historyTotals, NO_DRIVES, placeInMonth } from '~/presentation/history';
import { spacing } from '~/theme/tokens';

import { AlertsChart } from './AlertsChart';
import { HistoryItem } from './HistoryItem';

export function HistoryScreen() {
  const calendar = useCalendar();
  const ids = useTrips((state) => state.ids);
  const totalSec = useTrips((state) => state.totalSec);

  return (
    <ScreenFrame header={<BackLink to="Home" />}>
      {(scrolling) => (
        <FlatList
          {...scrolling}
          data={ids}
          keyExtractor={(id) => id}
          // Each row that is drawn reads its trip, so draw few beyond the screen.
          windowSize={5}
          ListHeaderComponent={
            <View style={styles.header}>
              <ScreenTitle
                title="History"
                subtitle={
                  ids.length > 0
                    ? historyTotals(ids.length, totalSec)
                    : undefined
                }
              />
              <AlertsChart calendar={calendar} />
            </View>
          }
          ListEmptyComponent={
            <EmptyState
              tone="neutral"
              icon="car-outline"
              title={NO_DRIVES}
              detail="Start a drive from Home. Each one is kept here, with its alerts."
            />
          }
          renderItem={({ item, index }) => (
            <HistoryItem
              id={item}
              calendar={calendar}
              {...placeInMonth(ids, index, calendar)}
            />
          )}
        />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.sm } });
