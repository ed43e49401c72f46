import { useLayoutEffect } from 'react';
import { createStore, useStore } from 'zustand';

import { remember } from '../browser/remember';
import { Choice, Section } from './kit';

const frame = createStore(() => ({ size: 'usual', mount: 'portrait' }));
remember('frame', frame, ['size', 'mount']);

export function FrameSection() {
  const chosen = useStore(frame);
  useLayoutEffect(() => {
    Object.assign(window.parent.document.body.dataset, chosen);
  }, [chosen]);

  return (
    <div className="wide-only">
      <Section title="Phone">
        <Choice
          label="Mount"
          store={frame}
          field="mount"
          options={{ Portrait: 'portrait', Landscape: 'landscape' }}
        />
        <Choice
          label="Size"
          store={frame}
          field="size"
          options={{ '390 × 844': 'usual', '320 × 568': 'small' }}
        />
      </Section>
    </div>
  );
}
