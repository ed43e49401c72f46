import { createStore } from 'zustand/vanilla';

import { CONTACTS } from '~/domain/constants';
import type { ContactDraft } from '~/domain/contacts/contactForm';
import { idAt } from '~/domain/ids';
import type { Contact } from '~/domain/models';
import { CONTACT_KEYS } from '~/services/storage/records';
import type { RecordStore } from '~/services/storage/recordStore';
import type { Services } from '~/services/types';

export type ContactsState = {
  /** Oldest first. */
  contacts: Contact[];
  /**
   * Changes the contact `id`, or adds one. Returns false, and saves nothing, if
   * the list is full or another contact has the number.
   */
  save(draft: ContactDraft, id?: string): boolean;
  remove(id: string): void;
};

export function createContactsStore(
  records: RecordStore,
  { clock, device }: Services,
) {
  return createStore<ContactsState>((set, get) => ({
    contacts: records
      .ids(CONTACT_KEYS)
      .flatMap((id) => records.read(CONTACT_KEYS.key(id)) ?? []),
    save(draft, id) {
      const { contacts } = get();
      const others = contacts.filter((contact) => contact.id !== id);
      if (
        others.length >= CONTACTS.max ||
        others.some(({ phone }) => phone === draft.phone)
      )
        return false;

      const now = clock.now();
      const edited = contacts.find((contact) => contact.id === id);
      const saved = {
        ...(edited ?? {
          id: idAt(now, device.randomBytes),
          createdAt: now.toISOString(),
        }),
        ...draft,
      };
      records.write(CONTACT_KEYS.key(saved.id), saved);
      set({
        contacts: edited
          ? contacts.map((contact) => (contact === edited ? saved : contact))
          : [...contacts, saved],
      });
      return true;
    },
    remove(id) {
      records.remove(CONTACT_KEYS.key(id));
      set({ contacts: get().contacts.filter((contact) => contact.id !== id) });
    },
  }));
}
