import { Button, ConfirmButton, Dialog } from '~/components/kit';
import { BackLink, Screen, ScreenTitle } from '~/components/screen';
import type { ContactDraft } from '~/domain/contacts/contactForm';
import { useContacts } from '~/hooks/stores';
import type { SettingsScreenProps } from '~/navigation/types';

import { AboveKeyboard } from './AboveKeyboard';
import { AddressBookPicker } from './AddressBookPicker';
import { ContactField } from './ContactField';
import { useContactForm } from './useContactForm';
import { useLeaveGuard } from './useLeaveGuard';

export function ContactScreen({ route }: SettingsScreenProps<'Contact'>) {
  const { form, contact, resolvedPhone, phoneError } = useContactForm(
    route.params.contactId,
  );
  const { isDirty, isValid } = form.formState;
  const guard = useLeaveGuard(isDirty);
  const save = useContacts((state) => state.save);
  const remove = useContacts((state) => state.remove);

  const submit = form.handleSubmit((draft) => {
    if (save(draft, contact?.id)) guard.leave();
  });

  function fill({ name, phone }: ContactDraft) {
    form.setValue('name', name, { shouldDirty: true });
    form.setValue('phone', phone, { shouldDirty: true });
    void form.trigger();
  }

  return (
    <AboveKeyboard>
      <Screen
        header={<BackLink to="Settings" />}
        footer={<Button title="Save" disabled={!isValid} onPress={submit} />}
      >
        <ScreenTitle
          title={contact ? 'Edit contact' : 'New contact'}
          subtitle="Gets one text if you keep getting drowsy."
        />
        <AddressBookPicker onPick={fill} />
        <ContactField
          control={form.control}
          name="name"
          label="Name"
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('phone')}
        />
        <ContactField
          control={form.control}
          name="phone"
          label="Phone number"
          confirmation={resolvedPhone && `Texts go to ${resolvedPhone}`}
          error={phoneError}
          inputMode="tel"
          // A name that was skipped is the other reason for a disabled Save.
          onFocus={() => form.trigger('name')}
        />
        {contact && (
          <ConfirmButton
            title="Delete contact"
            question="Delete this contact?"
            consequence={`${contact.name} will no longer get a text from Nightjar.`}
            confirmTitle="Delete"
            onConfirm={() => {
              remove(contact.id);
              guard.leave();
            }}
          />
        )}
      </Screen>
      {guard.asking && (
        <Dialog
          title="Discard your changes?"
          message="What you typed has not been saved."
          cancelTitle="Keep editing"
          onCancel={guard.stay}
        >
          <Button title="Discard" variant="destructive" onPress={guard.leave} />
        </Dialog>
      )}
    </AboveKeyboard>
  );
}
