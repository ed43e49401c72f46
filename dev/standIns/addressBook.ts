import { createStore } from 'zustand/vanilla';

import type { AddressBook, AddressBookEntry } from '~/services/types';

import { createStandInPermission } from './permission';

/** Numbers from the ranges reserved for fiction, spelled as address books do. */
export const ADDRESS_BOOK: AddressBookEntry[] = [
  {
    name: 'Home',
    numbers: [{ label: 'mobile', number: '\u202A(202) 555-0142\u202C' }],
  },
  {
    name: 'Dispatch',
    numbers: [
      { label: 'mobile', number: '202.555.0187' },
      { label: 'work', number: '+44 (0)7700 900123' },
    ],
  },
  { name: 'Depot', numbers: [] },
];

export function createStandInAddressBook() {
  const permission = createStandInPermission();
  // The name that the picker returns. Null stands for Cancel.
  const controls = createStore<{ choice: string | null }>(() => ({
    choice: ADDRESS_BOOK[0].name,
  }));

  const pick: AddressBook['pick'] = async () => {
    if (!(await permission.request())) return 'denied';
    return (
      ADDRESS_BOOK.find(({ name }) => name === controls.getState().choice) ??
      'cancelled'
    );
  };
  return { controls, permission, pick };
}
