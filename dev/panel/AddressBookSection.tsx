import { ADDRESS_BOOK } from '../standIns/addressBook';
import { Section } from './kit';

export function AddressBookSection() {
  return (
    <Section title="Address book">
      {ADDRESS_BOOK.map(({ name, numbers }) => (
        <div key={name} className="row">
          <span>{name}</span>
          <p>
            {numbers.map(({ number }) => number).join(' · ') || 'No number'}
          </p>
        </div>
      ))}
    </Section>
  );
}
