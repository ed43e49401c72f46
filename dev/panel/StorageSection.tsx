import { ask } from '../browser/sheets';
import { packingStore } from '../browser/store';
import { loadSampleDrives } from '../sampleData/loadSampleDrives';
import { Actions, Choice, Section, type PhoneProps } from './kit';

const A_MONTH = 24;

/** The app reads its store at launch, so a change behind its back needs a new one. */
function thenRelaunch(change: () => void): () => Promise<void> {
  return async () => {
    const confirmed = await ask(
      {
        title: 'Change the stored data?',
        body: 'This overwrites what the app has stored in this browser, and relaunches it.',
      },
      [
        { label: 'Overwrite', value: true, primary: true },
        { label: 'Cancel', value: false },
      ],
    );
    if (!confirmed) return;
    change();
    window.parent.location.reload();
  };
}

export function StorageSection({ phone: { clock, store } }: PhoneProps) {
  const load = (count: number) =>
    thenRelaunch(() => loadSampleDrives(packingStore, clock.now(), count));
  return (
    <Section title="Storage">
      <Choice
        label="Writes"
        store={store.controls}
        field="writesFail"
        options={{ Work: false, Fail: true }}
      />
      <Actions
        label="Sample drives"
        actions={{
          'A month': load(A_MONTH),
          '50 drives': load(50),
          '5,000 drives': load(5000),
        }}
      />
      <Actions
        label="Start over"
        actions={{
          'Reinstall the app': thenRelaunch(() => localStorage.clear()),
        }}
      />
      <p>Reloading the page kills the app and launches it again.</p>
    </Section>
  );
}
