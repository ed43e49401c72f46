import { Card, SegmentedControl, Text } from '~/components/kit';
import type { Sensitivity } from '~/domain/models';
import { useSettings } from '~/hooks/stores';
import { SENSITIVITY_NAMES } from '~/presentation/chip';

import { ThresholdSlider } from './ThresholdSlider';

const OPTIONS: Sensitivity[] = ['auto', 'low', 'medium', 'high'];

export function SensitivityCard() {
  const sensitivity = useSettings(({ settings }) => settings.sensitivity);
  const update = useSettings((state) => state.update);
  return (
    <Card>
      <SegmentedControl
        label="Sensitivity"
        options={OPTIONS}
        value={sensitivity}
        nameOf={(option) => SENSITIVITY_NAMES[option]}
        onChange={(option) => update({ sensitivity: option })}
      />
      {sensitivity === 'auto' ? (
        <Text variant="detail" color="detail">
          Auto times the alarm from your own blinks, the time of day and how
          quickly you dismiss alerts.
        </Text>
      ) : (
        <ThresholdSlider level={sensitivity} />
      )}
    </Card>
  );
}
