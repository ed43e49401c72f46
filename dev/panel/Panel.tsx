import { useEffect, useRef, useState } from 'react';
import { flushSync } from 'react-dom';
import { useStore } from 'zustand';

import { cameraControls } from '../browser/camera/controls';
import { sheets } from '../browser/sheets';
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

export function Panel({ phone }: PhoneProps) {
  // On a wide window the panel shows either way.
  const [open, setOpen] = useState(false);
  const permissions = useRef<HTMLDivElement>(null);
  const drawnDriverShows = useStore(
    cameraControls,
    ({ source, capture }) => source === 'drawn' && capture !== null,
  );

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
    >
      <div className="edge">
        <button
          className="handle"
          aria-label="Dev panel"
          aria-expanded={open}
          onClick={() => setOpen(!open)}
        >
          Dev
        </button>
        {drawnDriverShows && !open && <CloseEyes className="handle" />}
      </div>
      <div className="drawer">
        <header>
          <h1>Dev panel</h1>
          <p>It plays the phone’s part, and is not in the app.</p>
          <Outputs phone={phone} />
        </header>
        <div className="sections">
          <CameraSection phone={phone} />
          <ClockSection phone={phone} />
          <div ref={permissions} tabIndex={-1} className="target">
            <PermissionsSection phone={phone} />
          </div>
          <SmsSection phone={phone} />
          <LocationSection phone={phone} />
          <StorageSection phone={phone} />
          <ShapeSection />
        </div>
      </div>
    </aside>
  );
}
