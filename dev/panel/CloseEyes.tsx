import { useStore } from 'zustand';

import { cameraControls } from '../browser/camera/controls';

const shut = () => cameraControls.setState({ eyesShut: true });
const open = () => cameraControls.setState({ eyesShut: false });

export function listenForCloseKey(): void {
  const isCloseKey = ({ key }: KeyboardEvent) => key === 'c' || key === 'C';
  window.addEventListener(
    'keydown',
    (event) => {
      if (isCloseKey(event) && !event.ctrlKey && !event.metaKey) shut();
    },
    true,
  );
  window.addEventListener(
    'keyup',
    (event) => {
      if (isCloseKey(event)) open();
    },
    true,
  );
  // A key that is let go in another window is never heard of.
  window.addEventListener('blur', open);
}

export function CloseEyes({ className }: { className: string }) {
  const eyesShut = useStore(cameraControls, (state) => state.eyesShut);
  return (
    <button
      className={`${className} hold`}
      title="Hold this, or the C key"
      aria-pressed={eyesShut}
      onPointerDown={({ currentTarget, pointerId }) => {
        currentTarget.setPointerCapture(pointerId);
        shut();
      }}
      onPointerUp={open}
      onPointerCancel={open}
      onKeyDown={({ key }) => (key === ' ' || key === 'Enter') && shut()}
      onKeyUp={open}
    >
      Close eyes
    </button>
  );
}
