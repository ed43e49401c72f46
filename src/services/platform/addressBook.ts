import {
  Contact,
  requestPermissionsAsync,
  type ExistingPhone,
} from 'expo-contacts';

import type { AddressBook, AddressBookEntry } from '~/services/types';

const digitsOf = (number: string) => number.replace(/[\s().-]/g, '');

/** Android names its labels like `workMobile`. */
const wordsOf = (label: string) =>
  /^[a-z]{2,}[A-Z]/.test(label)
    ? label.replace(/[A-Z]/g, ' $&').toLowerCase()
    : label;

/** Android lists a number once for each app or account that holds it. */
function distinctNumbers(phones: ExistingPhone[]) {
  const numbers: AddressBookEntry['numbers'] = [];
  for (const { label, number } of phones) {
    if (!number) continue;
    if (numbers.some((kept) => digitsOf(kept.number) === digitsOf(number)))
      continue;
    numbers.push({ label: wordsOf(label || 'phone'), number });
  }
  return numbers;
}

export const addressBook: AddressBook = {
  async pick() {
    const { granted, accessPrivileges } = await requestPermissionsAsync();
    if (!granted) return 'denied';

    const contact = await Contact.presentPicker();
    if (!contact) return 'cancelled';

    try {
      return {
        // Despite its type, Android gives null for a contact with no name.
        name: (await contact.getFullName()) ?? '',
        numbers: distinctNumbers(await contact.getPhones()),
      };
    } catch (error) {
      // With limited access, iOS lists everyone but lets only some be read.
      if (accessPrivileges === 'limited') return 'denied';
      throw error;
    }
  },
};
