import { toSeconds } from '~/domain/numbers';
import type { Runtime } from '~/state/runtime';

import type { SimulatedServices } from '../../dev/standIns/simulatedServices';

export type HeardCue = {
  sec: number;
  cue: 'unseen' | 'slump' | 'break' | 'stopped';
};

/** Notes cues as a driver would: by their sound, and a chime by its banner. */
export function listenForCues(
  { speaker, clock }: SimulatedServices,
  { drive }: Runtime,
): HeardCue[] {
  const cues: HeardCue[] = [];
  const hear = (cue: HeardCue['cue']) =>
    cues.push({ sec: toSeconds(clock.monotonicMs()), cue });

  speaker.controls.subscribe((now, before) => {
    if (now.playedOnce !== before.playedOnce)
      hear(now.playedOnce.at(-1) === 'stopped' ? 'stopped' : 'unseen');
    else if (
      now.looping === 'chime' &&
      drive.getState().view?.banner !== 'slump'
    )
      hear('slump');
  });
  // A sound starts just before its banner shows.
  drive.subscribe(({ view }, before) => {
    const last = cues.at(-1);
    const adviceAppeared =
      view?.banner === 'break' && before.view?.banner !== 'break';
    if (adviceAppeared && last?.sec === toSeconds(clock.monotonicMs()))
      last.cue = 'break';
  });
  return cues;
}
