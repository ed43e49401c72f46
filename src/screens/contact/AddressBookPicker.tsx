import { useState } from 'react';

import { Callout, Dialog, Group, Row } from '~/components/kit';
import type { ContactDraft } from '~/domain/contacts/contactForm';
import { useRuntime } from '~/hooks/useRuntime';
import { useSystemSettingsAction } from '~/hooks/useSystemSettingsAction';
import { PICK_PROBLEMS, type PickProblem } from '~/presentation/addressBook';
import type { AddressBookEntry } from '~/services/types';

export function AddressBookPicker({
  onPick,
}: {
  onPick(draft: ContactDraft): void;
}) {
  const { addressBook } = useRuntime().services;
  const openSystemSettings = useSystemSettingsAction();
  const [problem, setProblem] = useState<PickProblem | null>(null);
  const [undecided, setUndecided] = useState<AddressBookEntry | null>(null);

  function choose(name: string, phone: string) {
    setUndecided(null);
    onPick({ name, phone });
  }

  async function pick() {
    setProblem(null);
    const entry = await addressBook.pick().catch(() => 'failed' as const);
    if (entry === 'cancelled') return;
    if (typeof entry === 'string') setProblem(entry);
    else if (entry.numbers.length === 0) setProblem('no_number');
    else if (entry.numbers.length > 1) setUndecided(entry);
    else choose(entry.name, entry.numbers[0].number);
  }

  return (
    <>
      <Group>
        <Row icon="book-outline" title="Choose from contacts" onPress={pick} />
      </Group>
      {problem && (
        <Callout
          announced
          message={PICK_PROBLEMS[problem]}
          action={problem === 'denied' ? openSystemSettings : undefined}
        />
      )}
      {undecided && (
        <Dialog
          title="Which number?"
          message="Choose one that can receive texts."
          onCancel={() => setUndecided(null)}
        >
          <Group>
            {undecided.numbers.map(({ label, number }, index) => (
              <Row
                key={index}
                title={number}
                detail={label || undefined}
                onPress={() => choose(undecided.name, number)}
              />
            ))}
          </Group>
        </Dialog>
      )}
    </>
  );
}
