import { timeOfId } from '~/domain/ids';
import { seenShare, verdictOf } from '~/domain/trips/measures';

import { blinking, startDriving } from '../../support/phone';

async function tripOf(...steps) {
  const phone = await startDriving();
  await phone.eyes(...steps);
  return phone.end().trip;
}

test.each([
  ['clear', [blinking(20)]],
  ['alerts', [blinking(20, 0.6), ['closed', 3]]],
  ['slump', [blinking(20, 0.6), ['closed', 1], ['lost', 2]]],
  ['break', [blinking(20, 0.6)]],
  [
    'mostly_unseen',
    [
      ['open', 9],
      ['lost', 11],
    ],
  ],
  ['mostly_unseen', []],
])('the verdict is %s', async (verdict, steps) => {
  expect(verdictOf(await tripOf(...steps))).toBe(verdict);
});

test('a stall at the very end counts as unseen', async () => {
  expect(seenShare(await tripOf(['open', 6.1], ['stalled', 3.9]))).toBeCloseTo(
    0.6,
  );
});

test("a trip's id holds its start", async () => {
  const { id, startedAt } = await tripOf();
  expect(timeOfId(id).toISOString()).toBe(startedAt);
});
