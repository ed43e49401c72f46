import { CLOSURE, readClosure, startCamera } from './support/camera';
import { backlight, noise, passingLights } from './support/hardships';

test.each([
  ['dim, noisy light', { light: 0.22 }, noise(4)],
  ['passing lights', {}, passingLights()],
  ['backlight', {}, backlight()],
])('a closure is read in %s', async (_, look, alter) => {
  expect(await readClosure(look, alter)).toEqual(CLOSURE);
});

test.each([0, 0.02, 0.06])(
  'at %d of the light it says "too dark", and never guesses',
  async (light) => {
    expect(await readClosure({ light }, noise(4))).toEqual(
      Array(3).fill('too_dark'),
    );
  },
);

test('as the light fades and returns, shut eyes never read as open', async () => {
  const { show } = await startCamera();
  const grain = noise(4);
  const states = [];
  for (const light of [
    1, 0.4, 0.2, 0.15, 0.12, 0.1, 0.07, 0.03, 0, 0.1, 0.2, 1,
  ])
    states.push(...(await show({ lidOpen: 0, light }, 0.5, grain)).split(','));
  expect(states).not.toContain('open');
  expect(states).toContain('too_dark');
  expect(states.at(-1)).toBe('closed');
});

test('in poor light one open frame does not end a closure, and a blink is no longer', async () => {
  const { show } = await startCamera();
  const [open, shut] = [1, 0].map((lidOpen) => ({ lidOpen, light: 0.12 }));
  await show(shut, 0.3);
  expect(await show(open, 0.1)).toBe('open');
  await show(shut, 1);
  expect(await show(open, 0.1)).toBe('closed');
  expect(await show(open, 0.1)).toBe('open');
});
