import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView } from 'react-native';

import { NUMBERS } from '../support/phone';
import { doubleTap, settle, tap, type } from './support/actions';
import { openApp } from './support/app';
import { announcements, button, title } from './support/queries';

const field = (label) => screen.getByLabelText(label);

async function openForm(row = 'Add contact', contacts = NUMBERS) {
  const phone = await openApp({ contacts });
  await tap('Emergency contacts');
  await tap(row);
  return phone;
}

test('Save waits for a good number, and the list shows it at once', async () => {
  await openForm();
  await type('Name', 'Depot');
  for (const number of ['12ab', '202.555.0142']) {
    await type('Phone number', number);
    expect(button('Save')).toBeDisabled();
  }
  await type('Phone number', '(202) 555-0111');
  expect(announcements()).toEqual([
    'A phone number has no letters.',
    'This number is already saved for Contact 1.',
    'Texts go to +1 202 555 0111',
  ]);

  await tap('Save');
  expect(button('Depot')).toHaveTextContent(/\+1 202 555 0111/);
  await tap('Done');
  expect(button('Emergency contacts')).toHaveTextContent(/3 contacts/);
});

test('letters are refused at once, and an unfinished number is not', async () => {
  await openForm();
  const field = screen.getByLabelText('Phone number');
  await act(async () => fireEvent.changeText(field, '12'));
  expect(announcements()).toEqual([]);
  await act(async () => fireEvent.changeText(field, '12ab'));
  expect(announcements()).toEqual(['A phone number has no letters.']);
});

test('a double tap on Save goes back to Settings and no further', async () => {
  await openForm('Contact 1');
  await type('Name', 'Home');
  await doubleTap('Save');
  expect(title()).toHaveTextContent('Settings');
  expect(button('Home')).toHaveTextContent(/0142/);
});

test('the tenth contact fills the list, and deleting one asks first and makes room', async () => {
  await openForm(
    'Add contact',
    Array.from({ length: 9 }, (_, index) => `+1202555010${index}`),
  );
  await tap('Choose from contacts');
  await tap('Save');
  expect(screen.queryByText('Add contact')).toBeNull();

  await tap('Home');
  await tap('Delete contact');
  await tap('Delete');
  expect(button('Add contact')).toHaveTextContent(/9 of 10/);
});

test('the field being typed in is scrolled clear of the keyboard', async () => {
  await openForm();
  fireEvent(field('Phone number'), 'layout', {
    nativeEvent: { layout: { y: 280 } },
  });
  await settle(() => fireEvent(field('Phone number'), 'focus'));
  expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();

  await settle(() =>
    DeviceEventEmitter.emit('keyboardDidShow', {
      endCoordinates: { screenY: 300, height: 268 },
    }),
  );
  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({
    y: 280,
    animated: true,
  });
});

describe('the address book', () => {
  async function pick(choice, status = 'granted') {
    const { addressBook } = await openForm();
    await type('Name', 'Typed');
    addressBook.controls.setState({ choice });
    addressBook.permission.controls.setState({ status });
    await tap('Choose from contacts');
  }

  test('asks which of several numbers to use', async () => {
    await pick('Dispatch');
    await tap('work');
    expect(field('Name')).toHaveDisplayValue('Dispatch');
    expect(screen.getByText('Texts go to +44 7700 900123')).toBeVisible();
  });

  test.each([
    ['Depot', 'granted', [expect.stringMatching(/has no phone number/)]],
    ['Home', 'denied', [expect.stringMatching(/permission is off/)]],
    [null, 'granted', []],
  ])(
    'keeps what was typed when the pick is %s with permission %s',
    async (choice, status, said) => {
      await pick(choice, status);
      expect(announcements()).toEqual(said);
      expect(field('Name')).toHaveDisplayValue('Typed');
    },
  );

  test('opens once for a double tap', async () => {
    const { addressBook } = await openForm();
    jest.spyOn(addressBook, 'pick').mockReturnValue(new Promise(() => {}));
    await doubleTap('Choose from contacts');
    expect(addressBook.pick).toHaveBeenCalledTimes(1);
  });
});
