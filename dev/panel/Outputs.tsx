import { useStore } from 'zustand';

import type { EyeSample } from '~/domain/eyeSample';
import { cameraControls } from '../browser/camera/controls';
import { Readout, type PhoneProps } from './kit';

const SOUNDS = { alarm: 'Alarm', chime: 'Chime', stopped: 'Falling tone' };

function describe(reading: EyeSample | null): string {
  if (!reading) return 'Idle';
  if (!reading.faceFound) return 'No face';
  return [reading.leftOpen, reading.rightOpen]
    .map((open) => open?.toFixed(2) ?? '–')
    .join(' · ');
}

export function Outputs({ phone }: PhoneProps) {
  const eyes = useStore(cameraControls, ({ reading }) => describe(reading));
  const { sound, playing } = useStore(phone.speaker.heard);
  const { looping, buzzes } = useStore(phone.vibrator.controls);
  return (
    <div className="readouts">
      <Readout label="Models" value={eyes} note="0 shut, 1 open" />
      <Readout
        label="Speaker"
        value={sound && playing ? SOUNDS[sound] : 'Silent'}
        note={sound ? `Last: ${SOUNDS[sound].toLowerCase()}` : 'No sound yet'}
        loud={playing}
      />
      <Readout
        label="Vibration"
        value={looping ? 'Vibrating' : 'Still'}
        note={`Buzzes: ${buzzes}`}
        loud={looping}
      />
    </div>
  );
}
