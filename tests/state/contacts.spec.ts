import { launch, NUMBERS } from '../support/phone';

const contactsOf = (phone) => phone.runtime.contacts.getState();

test('an edit keeps the contact, its place and its own number', () => {
  const phone = launch({ contacts: NUMBERS });
  const [first, second] = contactsOf(phone).contacts;
  expect(
    contactsOf(phone).save({ name: 'Home', phone: first.phone }, first.id),
  ).toBe(true);
  expect(contactsOf(launch({ store: phone.store })).contacts).toEqual([
    { ...first, name: 'Home' },
    second,
  ]);
});

test('a double tap on Save adds one contact', () => {
  const phone = launch();
  const save = () =>
    contactsOf(phone).save({ name: 'Home', phone: NUMBERS[0] });
  expect([save(), save()]).toEqual([true, false]);
  expect(contactsOf(phone).contacts).toHaveLength(1);
});

test('a full list takes no more until one is deleted', () => {
  const phone = launch({
    contacts: Array.from({ length: 10 }, (_, digit) => `+1202555010${digit}`),
  });
  const { save, remove, contacts } = contactsOf(phone);
  const draft = { name: 'Home', phone: NUMBERS[0] };
  expect(save(draft)).toBe(false);
  remove(contacts[3].id);
  expect(save(draft)).toBe(true);
  expect(contactsOf(launch({ store: phone.store })).contacts).toHaveLength(10);
});
