import { LONG_NAME, TEN_CONTACTS, TWO_CONTACTS } from './contacts';

export const settings = {
  async 'Settings, set up'({ open, look }) {
    const { tap } = await open({ contacts: TWO_CONTACTS });
    await tap('Settings');
    await tap('Increase threshold');
    await tap('SMS escalation', 'switch');
    await look('2 of 10');
    await tap('Delete all data');
    await look('Delete all data?');
    await tap('Cancel');
    await tap('Open-source notices');
    await look('Apache License 2.0');
  },

  async 'Settings with every permission refused'({ open, look }) {
    const { tap } = await open({
      settings: {
        sensitivity: 'auto',
        smsEnabled: true,
        includeLocation: true,
      },
    });
    await tap('Emergency contacts');
    await look('No one to text');
  },

  async 'ten contacts with long names'({ open, look }) {
    const { tap, fill } = await open({ contacts: TEN_CONTACTS });
    await tap('Emergency contacts');
    await look('The list is full');
    await tap(LONG_NAME);
    await fill('Phone number', TEN_CONTACTS[0].phone);
    await look('This number is already saved');
    await tap('Delete contact');
    await look('Delete this contact?');
  },

  async 'a new contact'({ open, look }) {
    const { tap, fill, adjust } = await open();
    const pick = async (choice) => {
      await adjust(
        ({ addressBook }, choice) => addressBook.controls.setState({ choice }),
        choice,
      );
      await tap('Choose from contacts');
    };
    await tap('Settings');
    await tap('Add contact');
    await pick('Depot');
    await fill('Phone number', '12ab');
    await look('A phone number has no letters.');
    await pick('Dispatch');
    await look('Which number?');
    await tap('+44');
    await look('Texts go to +44 7700 900123');
    await tap('Back to Settings');
    await look('Discard your changes?');
  },
};
