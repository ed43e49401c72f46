import { createRuntime } from '~/state/runtime';

import { loadSampleDrives } from '../../dev/sampleData/loadSampleDrives';
import { createMemoryStore } from '../../dev/standIns/memoryStore';
import { createSimulatedServices } from '../../dev/standIns/simulatedServices';

const JUST_PAST_MIDNIGHT = new Date('2027-05-11T00:01');

function launchAfterLoading(store, count) {
  loadSampleDrives(store, JUST_PAST_MIDNIGHT, count);
  const runtime = createRuntime(
    createSimulatedServices(JUST_PAST_MIDNIGHT, store),
  );
  const { ids, read } = runtime.trips.getState();
  return {
    trips: ids.map((id) => read(id).trip),
    notices: runtime.notices.getState().notices,
    baseline: runtime.baseline.getState().baseline,
  };
}

test('the app reads every sample drive, and each ends before the next begins', () => {
  const { trips, notices } = launchAfterLoading(createMemoryStore(), 500);

  expect(notices).toEqual([]);
  expect(trips).toHaveLength(500);
  const times = [
    JUST_PAST_MIDNIGHT,
    ...trips.flatMap(({ startedAt, endedAt }) => [endedAt, startedAt]),
  ].map((time) => new Date(time).getTime());
  expect(times).toEqual([...times].sort((a, b) => b - a));
});

test('a second load replaces the first, and Auto counts only what is there', () => {
  const store = createMemoryStore();
  launchAfterLoading(store, 50);
  const { trips, baseline } = launchAfterLoading(store, 24);

  expect(trips).toHaveLength(24);
  expect(baseline.completedTrips).toBe(
    trips.filter(
      ({ state, lesson }) =>
        state === 'completed' && lesson.outcome !== 'too_short',
    ).length,
  );
});
