import { useEffect, useRef, useState } from 'react';
import { flushSync } from 'react-dom';
import { useStore } from 'zustand';

import { cameraControls } from '../browser/camera/controls';
import { sheets } from '../browser/sheets';
import { AddressBookSection } from './AddressBookSection';
import { CameraSection } from './CameraSection';
import { ClockSection } from './ClockSection';
import { CloseEyes } from './CloseEyes';
import type { PhoneProps } from './kit';
import { LocationSection } from './LocationSection';
import { Outputs } from './Outputs';
import { PermissionsSection } from './PermissionsSection';
import { ShapeSection } from './ShapeSection';
import { SmsSection } from './SmsSection';
import { StorageSection } from './StorageSection';

/** Only the browser's top layer reaches beyond the phone's screen. */
const raise = (panel: HTMLElement | null) => panel?.showPopover();

/** Lets a narrow window try the alarm without opening the panel over it. */
function FloatingCloseEyes({ phone }: PhoneProps) {
  const ringing = useStore(phone.vibrator.controls, (state) => state.looping);
  const drawnDriverShows = useStore(
    cameraControls,
    ({ source, capture }) => source === 'drawn' && capture !== null,
  );
  return (
    drawnDriverShows &&
    !ringing && <CloseEyes className="floating narrow-only" />
  );
}

export function Panel({ phone }: PhoneProps) {
  // On a wide window the panel shows either way.
  const [open, setOpen] = useState(false);
  const permissions = useRef<HTMLDivElement>(null);

  useEffect(
    () =>
      phone.device.controls.subscribe((now, before) => {
        if (now.systemSettingsVisits === before.systemSettingsVisits) return;
        flushSync(() => setOpen(true));
        permissions.current?.focus();
        permissions.current?.scrollIntoView({ block: 'center' });
      }),
    [phone],
  );

  // On a narrow window the panel would hide a sheet that it has opened.
  useEffect(() => sheets.subscribe(() => setOpen(false)), []);

  return (
    <aside
      ref={raise}
      id="panel"
      popover="manual"
      aria-label="Dev panel"
      data-open={open}
      onKeyDown={({ key }) => key === 'Escape' && setOpen(false)}
    >
      <button
        className="handle narrow-only"
        aria-label="Dev panel"
        aria-expanded={open}
        onClick={() => setOpen(!open)}
      >
        Dev
      </button>
      {!open && <FloatingCloseEyes phone={phone} />}
      <div className="drawer">
        <header>
          <div>
            <h2>Dev panel</h2>
            <p>It plays the phone’s part, and is not in the app.</p>
          </div>
          <button className="narrow-only" onClick={() => setOpen(false)}>
            Hide
          </button>
        </header>
        <Outputs phone={phone} />
        <div className="sections">
          <CameraSection phone={phone} />
          <ClockSection phone={phone} />
          <StorageSection phone={phone} />
          <SmsSection phone={phone} />
          <div ref={permissions} tabIndex={-1} className="target">
            <PermissionsSection phone={phone} />
          </div>
          <LocationSection phone={phone} />
          <AddressBookSection />
          <ShapeSection />
        </div>
      </div>
    </aside>
  );
}
