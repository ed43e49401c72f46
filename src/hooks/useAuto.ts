import { explainAuto } from '~/domain/algorithm/threshold';
import { bandAt } from '~/domain/algorithm/timeBand';

import { useBaseline, useSettings } from './stores';
import { useCalendar } from './useCalendar';

/** Auto's reading for this minute, with all that it was made from. */
export function useAuto() {
  const calendar = useCalendar();
  const settings = useSettings((state) => state.settings);
  const baseline = useBaseline((state) => state.baseline);
  const reading = explainAuto(settings, baseline, bandAt(calendar.now));
  return { reading, settings, baseline, calendar };
}
