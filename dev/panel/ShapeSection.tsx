import { phoneShape } from '../page/phoneShape';
import { Choice, Section } from './kit';

export function ShapeSection() {
  return (
    <div className="wide-only">
      <Section title="Phone">
        <Choice
          label="Mount"
          store={phoneShape}
          field="mount"
          options={{ Portrait: 'portrait', Landscape: 'landscape' }}
        />
        <Choice
          label="Size"
          store={phoneShape}
          field="size"
          options={{ '390 × 844': 'usual', '320 × 568': 'small' }}
        />
      </Section>
    </div>
  );
}
