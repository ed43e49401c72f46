import { useStore } from 'zustand';

import { drawnDriver } from '../browser/camera/dozing';

export function CloseEyes({ className }: { className: string }) {
  const dozing = useStore(drawnDriver, (state) => state.dozing);
  return (
    <button
      className={className}
      onClick={() => drawnDriver.setState({ dozing: !dozing })}
    >
      {dozing ? 'Open eyes' : 'Close eyes'}{' '}
      {!dozing && <small aria-hidden>or hold C</small>}
    </button>
  );
}
