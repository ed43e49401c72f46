import { Choice, Section, type PhoneProps } from './kit';

export function PermissionsSection({ phone }: PhoneProps) {
  return (
    <Section title="Permissions">
      {Object.entries(phone.permissions).map(([name, controls]) => (
        <Choice
          key={name}
          label={name}
          store={controls}
          field="status"
          options={{
            'Not asked': 'unasked',
            Allowed: 'granted',
            Denied: 'denied',
          }}
          onChange={phone.foreground.comeBack}
        />
      ))}
      <p>
        These are the phone’s system settings. “Not asked” turns into “Allowed”
        when the app asks.
      </p>
    </Section>
  );
}
