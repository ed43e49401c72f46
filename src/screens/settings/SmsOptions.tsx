import { StyleSheet, View } from 'react-native';

import { Group, Row, SegmentedControl } from '~/components/kit';
import { SMS } from '~/domain/constants';
import { useAccess, useSettings } from '~/hooks/stores';
import { spacing } from '~/theme/tokens';

export function SmsOptions() {
  const { smsEnabled, smsWindowMin, includeLocation } = useSettings(
    (state) => state.settings,
  );
  const update = useSettings((state) => state.update);
  const requestSms = useAccess((state) => state.requestSms);
  const requestLocation = useAccess((state) => state.requestLocation);

  // A refusal leaves the toggle on, with a warning that says how to mend it.
  async function toggleSms() {
    if (!smsEnabled) await requestSms();
    update({ smsEnabled: !smsEnabled });
  }

  async function toggleLocation() {
    if (!includeLocation) await requestLocation();
    update({ includeLocation: !includeLocation });
  }

  return (
    <Group>
      <View style={styles.escalation}>
        <Row
          title="SMS escalation"
          detail="Texts your contacts, once a drive, if a second alert comes within:"
          checked={smsEnabled}
          onPress={toggleSms}
        />
        <SegmentedControl
          label="SMS window"
          options={SMS.windowsMin}
          value={smsWindowMin}
          nameOf={(minutes) => `${minutes} min`}
          onChange={(minutes) => update({ smsWindowMin: minutes })}
        />
      </View>
      <Row
        title="Include location"
        detail="Adds a map link to the text."
        checked={includeLocation}
        onPress={toggleLocation}
      />
    </Group>
  );
}

const styles = StyleSheet.create({
  escalation: { paddingTop: spacing.xxs, paddingBottom: spacing.md },
});
