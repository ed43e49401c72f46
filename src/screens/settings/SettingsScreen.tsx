import { StyleSheet, View } from 'react-native';

import {
  Button,
  ConfirmButton,
  ScrollTarget,
  SectionTitle,
} from '~/components/kit';
import { Screen, ScreenTitle } from '~/components/screen';
import { useGoBack } from '~/hooks/useGoBack';
import { useRuntime } from '~/hooks/useRuntime';
import type { SettingsScreenProps } from '~/navigation/types';
import { spacing } from '~/theme/tokens';

import { About } from './About';
import { AlarmTest } from './AlarmTest';
import { AutoLinks } from './AutoLinks';
import { ContactList } from './ContactList';
import { MessagePreview } from './MessagePreview';
import { SensitivityCard } from './SensitivityCard';
import { SmsOptions } from './SmsOptions';
import { SmsWarnings } from './SmsWarnings';

export function SettingsScreen({ route }: SettingsScreenProps<'Settings'>) {
  const { deleteAllData } = useRuntime();
  const close = useGoBack();

  return (
    <Screen
      header={
        <View style={styles.header}>
          <ScreenTitle
            title="Settings"
            trailing={<Button title="Done" variant="plain" onPress={close} />}
          />
        </View>
      }
    >
      <SectionTitle>Sensitivity</SectionTitle>
      <SensitivityCard />
      <AutoLinks />

      <ScrollTarget active={route.params?.section === 'sms'} animated={false}>
        <SectionTitle>Emergency Contacts & SMS</SectionTitle>
      </ScrollTarget>
      <SmsOptions />
      <SmsWarnings />
      <ContactList />
      <MessagePreview />

      <SectionTitle>Alarm</SectionTitle>
      <AlarmTest />

      <SectionTitle>About</SectionTitle>
      <About />

      <ConfirmButton
        title="Delete all data"
        question="Delete all data?"
        consequence="Every drive, contact and setting, and all that Auto has learned, is removed from this phone for good."
        confirmTitle="Delete"
        onConfirm={() => {
          if (deleteAllData()) close();
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.md, paddingBottom: spacing.xs },
});
