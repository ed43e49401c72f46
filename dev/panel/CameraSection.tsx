import { useState } from 'react';
import { useStore } from 'zustand';

import { cameraControls } from '../browser/camera/controls';
import { chooseVideoFile } from '../browser/camera/videoFile';
import { ABOUT_DRAWN_DRIVER } from '../browser/camera/webcam';
import { CloseEyes } from './CloseEyes';
import { Choice, Section, type PhoneProps } from './kit';

function VideoPicker() {
  const name = useStore(cameraControls, (state) => state.videoName);
  const [error, setError] = useState<Error | null>(null);

  function choose(file: File | undefined): void {
    if (file) chooseVideoFile(file).then(() => setError(null), setError);
  }

  return (
    <>
      <input
        type="file"
        accept="video/*"
        aria-label="Video to play"
        onChange={({ target }) => choose(target.files?.[0])}
      />
      {error && <p role="alert">{error.message}</p>}
      <p>
        {name ?? 'The file that you choose'} plays in a loop from the start of
        each drive.
      </p>
    </>
  );
}

export function CameraSection({ phone }: PhoneProps) {
  const source = useStore(cameraControls, (state) => state.source);
  return (
    <Section title="Camera">
      <Choice
        label="Source"
        store={cameraControls}
        field="source"
        options={{
          Webcam: 'webcam',
          'Video file': 'video',
          'Drawn driver': 'drawn',
        }}
      />
      {source === 'webcam' && (
        <p>
          Start a drive and close your eyes. With no webcam, choose the drawn
          driver.
        </p>
      )}
      {source === 'video' && <VideoPicker />}
      {source === 'drawn' && (
        <>
          <p>{ABOUT_DRAWN_DRIVER}</p>
          <CloseEyes className="primary" />
        </>
      )}
      <Choice
        label="Fault"
        store={cameraControls}
        field="fault"
        options={{
          None: 'none',
          'No face': 'face_gone',
          Dark: 'dark',
          Stall: 'stall',
          Fatal: 'fatal',
        }}
      />
      <Choice
        label="App is in"
        store={phone.foreground.controls}
        field="sentAway"
        options={{ Foreground: false, Background: true }}
      />
    </Section>
  );
}
