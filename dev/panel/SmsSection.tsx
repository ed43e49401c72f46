import { format } from 'date-fns';
import { useStore } from 'zustand';

import { Choice, Section, type PhoneProps } from './kit';

export function SmsSection({ phone: { sms, foreground } }: PhoneProps) {
  const outbox = useStore(sms.controls, (state) => state.outbox);
  return (
    <Section title="Texts">
      <Choice
        label="Sends as"
        store={sms.controls}
        field="delivery"
        options={{ Android: 'unattended', iPhone: 'composer' }}
        onChange={foreground.comeBack}
      />
      <Choice
        label="Network"
        store={sms.controls}
        field="network"
        options={{
          Works: 'works',
          'Reaches one': 'reaches_one',
          'No service': 'no_service',
          'No SIM': 'no_sim',
          'No default SIM': 'no_default_sim',
        }}
        onChange={foreground.comeBack}
      />
      {outbox.length === 0 && (
        <p>The outbox is empty. No text ever leaves this page.</p>
      )}
      <ol className="outbox" aria-label="Outbox">
        {outbox.map(({ at, numbers, text, result }, index) => (
          <li key={index}>
            <p>To {numbers.join(', ')}</p>
            <blockquote>{text}</blockquote>
            <p>
              {format(at, 'HH:mm:ss')} · Reached {result.reached} of{' '}
              {numbers.length}
              {result.failure && ` · ${result.failure.replaceAll('_', ' ')}`}
            </p>
          </li>
        ))}
      </ol>
    </Section>
  );
}
