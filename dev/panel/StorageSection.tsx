import { confirm } from '../browser/sheets';
import { packingStore } from '../browser/store';
import { loadSampleDrives } from '../sampleData/loadSampleDrives';
import { Actions, Choice, Section, type PhoneProps } from './kit';

const DRIVES_IN_A_MONTH = 24;

async function reinstall(): Promise<void> {
  const question = {
    title: 'Reinstall the app?',
    body: 'This clears all that the app and the panel have stored in this browser.',
  };
  if (!(await confirm(question, 'Reinstall'))) return;
  localStorage.clear();
  location.reload();
}

export function StorageSection({ phone: { clock, store } }: PhoneProps) {
  const load = (count: number) => async () => {
    const question = {
      title: 'Load sample drives?',
      body: 'They replace the stored drives and what Auto has learned. Settings and contacts stay.',
    };
    if (!(await confirm(question, 'Replace'))) return;
    loadSampleDrives(packingStore, clock.now(), count);
    // The app reads its store at launch.
    location.reload();
  };

  return (
    <Section title="Storage">
      <Actions
        label="Samples"
        actions={{
          'A month': load(DRIVES_IN_A_MONTH),
          '50 drives': load(50),
          '5,000 drives': load(5000),
        }}
      />
      <Choice
        label="Writes"
        store={store.controls}
        field="writesFail"
        options={{ Work: false, Fail: true }}
      />
      <Actions
        label="Start over"
        actions={{ 'Reinstall the app': reinstall }}
      />
      <p>Reloading the page kills the app and launches it again.</p>
    </Section>
  );
}
