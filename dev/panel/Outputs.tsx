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
      <Readout label="Models">
        {eyes}
        <small>0 shut, 1 open</small>
      </Readout>
      <Readout label="Speaker" loud={playing}>
        {sound && playing ? SOUNDS[sound] : 'Silent'}
        <small>
          {sound ? `Last: ${SOUNDS[sound].toLowerCase()}` : 'No sound yet'}
        </small>
      </Readout>
      <Readout label="Vibration" loud={looping}>
        {looping ? 'Vibrating' : 'Still'}
        <small>Buzzes: {buzzes}</small>
      </Readout>
    </div>
  );
}
