import { readFileSync } from 'node:fs';
import path from 'node:path';

import { scores } from '../../scripts/sounds/scores';
import { renderWav } from '../../scripts/sounds/synth';

const RATE = 22_050;

const samplesOf = (wav) =>
  Array.from(
    { length: (wav.length - 44) / 2 },
    (_, i) => wav.readInt16LE(44 + 2 * i) / 32_767,
  );
const bundled = (name) =>
  samplesOf(
    readFileSync(path.join(__dirname, `../../assets/sounds/${name}.wav`)),
  );
const peakOf = (samples) => Math.max(...samples.map(Math.abs));

function strengthAt(hz, samples) {
  const along = (wave) =>
    samples.reduce(
      (sum, s, i) => sum + s * wave((2 * Math.PI * hz * i) / RATE),
      0,
    );
  return Math.hypot(along(Math.sin), along(Math.cos)) / samples.length;
}

describe.each(Object.keys(scores))('the bundled %s', (name) => {
  const samples = bundled(name);

  it('is what `npm run sounds` makes', () => {
    const made = samplesOf(renderWav(scores[name]));
    expect(samples).toHaveLength(made.length);
    expect(peakOf(samples.map((sample, i) => sample - made[i]))).toBeLessThan(
      0.001,
    );
  });

  it('is loud within 10 ms, ends within 2 s and repeats without a click', () => {
    expect(peakOf(samples.slice(0, RATE / 100))).toBeGreaterThan(0.5);
    expect(samples.length).toBeLessThan(2 * RATE);
    expect(peakOf([samples[0], samples.at(-1)])).toBeLessThan(0.01);
  });
});

it('pitches the alarm at 520 Hz, with strong harmonics where a phone speaker is loud', () => {
  const pulse = bundled('alarm').slice(0, RATE / 5);
  const [base, ...harmonics] = [520, 1560, 2600].map((hz) =>
    strengthAt(hz, pulse),
  );
  expect(base).toBeGreaterThan(0.2);
  harmonics.forEach((strength) => expect(strength / base).toBeGreaterThan(0.5));
});
