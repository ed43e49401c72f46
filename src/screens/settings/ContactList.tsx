import { useNavigation } from '@react-navigation/native';

import { Group, Row, Text } from '~/components/kit';
import { CONTACTS } from '~/domain/constants';
import { formatPhone } from '~/domain/contacts/phoneNumber';
import { useContacts } from '~/hooks/stores';
import type { SettingsNavigation } from '~/navigation/types';

export function ContactList() {
  const navigation = useNavigation<SettingsNavigation>();
  const contacts = useContacts((state) => state.contacts);
  const tally = (
    <Text variant="caption" color="detail">
      {contacts.length} of {CONTACTS.max}
    </Text>
  );

  return (
    <Group>
      {contacts.map(({ id, name, phone }) => (
        <Row
          key={id}
          icon="person-outline"
          title={name}
          detail={formatPhone(phone)}
          onPress={() => navigation.navigate('Contact', { contactId: id })}
        />
      ))}
      {contacts.length < CONTACTS.max ? (
        <Row
          icon="add"
          action="tint"
          title="Add contact"
          accessory={tally}
          onPress={() => navigation.navigate('Contact', {})}
        />
      ) : (
        <Row
          title="The list is full"
          detail="Delete a contact to add another."
          accessory={tally}
        />
      )}
    </Group>
  );
}
