import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { contactFormSchema } from '~/domain/contacts/contactForm';
import {
  formatPhone,
  lastingProblem,
  parsePhone,
} from '~/domain/contacts/phoneNumber';
import { useRuntime } from '~/hooks/useRuntime';

/** Every number is too short until it is typed, so most errors wait for a pause. */
const ERROR_DELAY_MS = 900;

export function useContactForm(contactId?: string) {
  const { contacts, services } = useRuntime();
  // As they were on arrival: saving must not make the form its own duplicate.
  const [stored] = useState(contacts.getState().contacts);
  const contact = stored.find(({ id }) => id === contactId);
  const region = services.device.region();
  const schema = contactFormSchema(
    region,
    stored.filter((other) => other !== contact),
  );

  const form = useForm({
    resolver: zodResolver(schema),
    mode: 'onChange',
    delayError: ERROR_DELAY_MS,
    defaultValues: {
      name: contact?.name ?? '',
      phone: contact ? formatPhone(contact.phone) : '',
    },
  });
  const typed = useWatch({ control: form.control, name: 'phone' });
  const resolved = schema.shape.phone.safeParse(typed).data;

  return {
    form,
    contact,
    resolvedPhone: resolved && formatPhone(resolved),
    phoneError: lastingProblem(parsePhone(typed, region)),
  };
}
