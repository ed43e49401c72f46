import { StyleSheet, View } from 'react-native';

import { Text } from '~/components/kit';
import { DRIVE, SECOND_MS } from '~/domain/constants';
import { useDrive } from '~/hooks/stores';
import { useClockValue } from '~/hooks/useClockValue';
import { elapsedLabel } from '~/presentation/quantities';

import { glass } from './glass';

type CounterProps = {
  label: string;
  value: string;
  align: 'flex-start' | 'flex-end';
};

function Counter({ label, value, align }: CounterProps) {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      style={{ alignItems: align }}
    >
      <Text variant="caption" color="detail">
        {label}
      </Text>
      <Text variant="largeTitle" tabular>
        {value}
      </Text>
    </View>
  );
}

function Elapsed() {
  const startMs = useDrive(({ view }) => view?.tripStartMs);
  const stopMs = useDrive(({ view }) => view?.tripStopMs);
  const seconds = useClockValue((clock) => {
    const untilMs = stopMs ?? clock.monotonicMs();
    return Math.floor((untilMs - (startMs ?? untilMs)) / SECOND_MS);
  }, DRIVE.tickMs);
  return (
    <Counter label="Elapsed" value={elapsedLabel(seconds)} align="flex-start" />
  );
}

export function Counters() {
  const alertCount = useDrive(({ view }) => view?.alertCount ?? 0);
  return (
    <View style={[glass.panel, styles.counters]}>
      <Elapsed />
      <Counter label="Alerts" value={String(alertCount)} align="flex-end" />
    </View>
  );
}

const styles = StyleSheet.create({
  counters: {
    // Its spare height goes first on a short screen with large text.
    height: 88,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
