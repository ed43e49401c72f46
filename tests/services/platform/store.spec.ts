import { createMMKV } from 'react-native-mmkv';

import { openStore } from '~/services/platform/store';

jest.mock('react-native-mmkv', () => ({ createMMKV: jest.fn() }));

const PAGE_BYTES = 16 * 1024;

/** MMKV appends to its file. Clearing cuts it to one page and rewinds, erasing nothing. */
function open() {
  const values = new Map();
  let end = 0;
  const file = {
    bytes: '',
    getString: (key) => values.get(key),
    contains: (key) => values.has(key),
    getAllKeys: () => [...values.keys()],
    remove: (key) => values.delete(key),
    set(key, value) {
      const entry = key + Buffer.from(value).toString();
      file.bytes =
        file.bytes.slice(0, end) + entry + file.bytes.slice(end + entry.length);
      end += entry.length;
      values.set(key, value);
    },
    clearAll() {
      values.clear();
      file.bytes = file.bytes.slice(0, PAGE_BYTES);
      end = 0;
    },
  };
  createMMKV.mockReturnValue(file);
  const store = openStore();
  store.set('settings', 'x'.repeat(15_000));
  store.set('contacts', '+12025550142');
  return { file, store };
}

it('reads, lists and removes what was written', () => {
  const { store } = open();
  expect(store.get('contacts')).toBe('+12025550142');
  store.remove('contacts');
  store.remove('never written');
  expect(store.get('contacts')).toBeUndefined();
  expect(store.keys()).toEqual(['settings']);
});

it('has a damaged file recovered, not discarded', () => {
  open();
  expect(createMMKV).toHaveBeenLastCalledWith({
    id: 'nightjar',
    recoveryStrategy: 'recover-on-error',
  });
});

it('wipes the phone number that plain clearing leaves in the file', () => {
  const cleared = open();
  cleared.file.clearAll();
  expect(cleared.file.bytes).toContain('+12025550142');

  const { file, store } = open();
  store.wipe();
  expect(file.bytes).not.toContain('+12025550142');
  expect(store.keys()).toEqual([]);
});

it('throws for every failed write, also those that MMKV keeps quiet about', () => {
  const { file, store } = open();
  file.remove = () => false;
  expect(() => store.remove('contacts')).toThrow('Could not remove "contacts"');
  file.clearAll = () => undefined;
  expect(() => store.wipe()).toThrow('Could not clear');
  file.set = () => {
    throw new Error('Failed to set value');
  };
  expect(() => store.set('contacts', '')).toThrow('Failed to set value');
});
