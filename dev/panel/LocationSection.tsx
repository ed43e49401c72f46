import { Choice, Section, type PhoneProps } from './kit';

const AXES = [
  { field: 'lat', label: 'Latitude', limit: 90 },
  { field: 'lng', label: 'Longitude', limit: 180 },
] as const;

export function LocationSection({ phone }: PhoneProps) {
  const { controls } = phone.locator;
  return (
    <Section title="Location">
      <div className="row">
        <span>Position</span>
        <div className="actions">
          {AXES.map(({ field, label, limit }) => (
            <input
              key={field}
              type="number"
              step="any"
              required
              min={-limit}
              max={limit}
              aria-label={label}
              defaultValue={controls.getState()[field]}
              onChange={({ target }) => {
                if (target.validity.valid)
                  controls.setState({ [field]: target.valueAsNumber });
              }}
            />
          ))}
        </div>
      </div>
      <Choice
        label="Fix takes"
        store={controls}
        field="afterSec"
        options={{ '1 s': 1, '8 s': 8, '30 s (too late)': 30 }}
      />
    </Section>
  );
}
