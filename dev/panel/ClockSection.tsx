import { format, isValid } from 'date-fns';
import { useEffect, useRef } from 'react';

import { HOUR_MS, MINUTE_MS, SECOND_MS } from '~/domain/constants';
import { FRAME_MS } from '../browser/camera/eyeSource';
import { Actions, Choice, Section, type PhoneProps } from './kit';

function TimeField({ phone: { clock, foreground } }: PhoneProps) {
  const field = useRef<HTMLInputElement>(null);

  // The field follows the clock, except while it is being typed in.
  useEffect(() => {
    function follow(): void {
      if (field.current?.matches(':not(:focus)')) {
        field.current.value = format(clock.now(), "yyyy-MM-dd'T'HH:mm");
      }
    }
    follow();
    const ticker = setInterval(follow, SECOND_MS / 2);
    return () => clearInterval(ticker);
  }, [clock]);

  function set(time: Date | null): void {
    clock.set(time);
    foreground.comeBack();
  }

  return (
    <div className="row">
      <label htmlFor="time">Time</label>
      <div className="actions">
        <input
          ref={field}
          id="time"
          type="datetime-local"
          min="2000-01-01T00:00"
          max="2099-12-31T23:59"
          onChange={({ target }) => {
            const time = new Date(target.value);
            if (target.validity.valid && isValid(time)) set(time);
          }}
        />
        <button onClick={() => set(null)}>Now</button>
      </div>
    </div>
  );
}

export function ClockSection({ phone }: PhoneProps) {
  const skip = (ms: number) => () =>
    phone.clock.skip(ms, FRAME_MS, phone.camera.eyes.imagineFrame);
  return (
    <Section title="Clock">
      <TimeField phone={phone} />
      <Choice
        label="Format"
        store={phone.device.controls}
        field="uses24HourClock"
        options={{ '12-hour': false, '24-hour': true }}
        onChange={phone.foreground.comeBack}
      />
      <Actions
        label="Skip"
        actions={{
          '10 s': skip(10 * SECOND_MS),
          '1 min': skip(MINUTE_MS),
          '6 min': skip(6 * MINUTE_MS),
          '1 h': skip(HOUR_MS),
        }}
      />
      <p>
        Skip 6 min in a drive and it counts for Auto. Skipped time bypasses the
        models: the app is told of normal blinks, or of the fault above.
      </p>
    </Section>
  );
}
