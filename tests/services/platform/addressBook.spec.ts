import { Contact, requestPermissionsAsync } from 'expo-contacts';

import { addressBook } from '~/services/platform/addressBook';

jest.mock('expo-contacts', () => ({
  Contact: { presentPicker: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}));
beforeEach(() => jest.resetAllMocks());

function pick(contact, accessPrivileges = 'all') {
  requestPermissionsAsync.mockResolvedValue({
    granted: accessPrivileges !== 'none',
    accessPrivileges,
  });
  Contact.presentPicker.mockResolvedValue(contact);
  return addressBook.pick();
}

const person = (name, phones) => ({
  getFullName: async () => name,
  getPhones: async () => phones,
});
const unreadable = {
  getFullName: () => Promise.reject(new Error('Contact not found')),
};

it('shows no picker without the permission', async () => {
  expect(await pick(null, 'none')).toBe('denied');
  expect(Contact.presentPicker).not.toHaveBeenCalled();
});

it('reports a closed picker', async () => {
  expect(await pick(null)).toBe('cancelled');
});

it('gives every number of a contact, with labels that read as words', async () => {
  const phones = [
    { id: '1', label: 'iPhone', number: '(202) 555-0142' },
    { id: '2', label: 'workMobile', number: '202 555 0143' },
    { id: '3', label: null, number: '202 555 0144' },
  ];
  expect(await pick(person('Ada Okafor', phones))).toEqual({
    name: 'Ada Okafor',
    numbers: [
      { label: 'iPhone', number: '(202) 555-0142' },
      { label: 'work mobile', number: '202 555 0143' },
      { label: 'phone', number: '202 555 0144' },
    ],
  });
});

it('lists a number once when several apps hold it, and skips empty ones', async () => {
  const phones = ['+1 (202) 555-0142', '+12025550142', '', null].map(
    (number) => ({ label: 'mobile', number }),
  );
  expect((await pick(person('Ada', phones))).numbers).toEqual([phones[0]]);
});

it('gives a contact that has neither name nor number', async () => {
  expect(await pick(person(null, []))).toEqual({ name: '', numbers: [] });
});

it("tells a contact outside iOS's limited access from a real failure", async () => {
  expect(await pick(person('Ada', []), 'limited')).toMatchObject({
    name: 'Ada',
  });
  expect(await pick(unreadable, 'limited')).toBe('denied');
  await expect(pick(unreadable)).rejects.toThrow('Contact not found');
});
