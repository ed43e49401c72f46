import type { ComponentProps } from 'react';
import { useController, type Control } from 'react-hook-form';

import { Field } from '~/components/kit';
import type { ContactDraft } from '~/domain/contacts/contactForm';

type Props = ComponentProps<typeof Field> & {
  control: Control<ContactDraft>;
  name: keyof ContactDraft;
};

export function ContactField({ control, name, error, ...input }: Props) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onBlur, onChange } = field;
  return (
    <Field
      {...{ ref, value, onBlur }}
      onChangeText={onChange}
      error={error ?? fieldState.error?.message}
      {...input}
    />
  );
}
