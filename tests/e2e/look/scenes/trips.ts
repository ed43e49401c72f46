import { OPEN } from '../scriptedPhone';

const QUIET = { minutes: 34 };

const summaryOf = (story, words) =>
  async function ({ open, look }) {
    const { tap } = await open({ stories: [story] });
    await tap('Yesterday');
    await look(words);
  };

const historyOf = (given, words) =>
  async function ({ open, look }) {
    const { tap } = await open(given);
    await tap('History');
    await look(words);
  };

export const trips = {
  'a clear trip': summaryOf(QUIET, 'A clear drive'),
  'a trip with alerts and a text': summaryOf(
    {
      minutes: 112,
      alerts: [
        [52, 2.2],
        [91, 3],
        [98, 5.6],
      ],
      sms: { reached: 1, failure: 'no_service' },
      trip: { finalThresholdSec: 1.4 },
    },
    'Sent to 1 of 2 contacts',
  ),
  'a trip with a slump and break advice': summaryOf(
    {
      minutes: 74,
      cues: [
        [14, 'break'],
        [58, 'slump'],
      ],
    },
    'Your head may have dropped',
  ),
  'a trip mostly unseen': summaryOf(
    {
      minutes: 725,
      unseenShare: 0.7,
      trip: { lesson: { outcome: 'few_blinks' }, mode: 'medium' },
    },
    'Your eyes were mostly unseen',
  ),

  async 'a trip that the camera ended'({ open, look }) {
    const { tap, see, adjust } = await open();
    await tap('Start drive');
    await see(OPEN, 45);
    await adjust(({ camera }) => camera.fail());
    await look('Drive interrupted');
    await tap('Delete trip');
    await look('Delete this trip?');
  },

  async 'a trip of 200 alerts'({ open, look }) {
    const alerts = Array.from({ length: 200 }, (_, minute) => [minute + 30, 1]);
    const { tap } = await open({
      stories: [
        QUIET,
        { ...QUIET, alerts: [[9, 2]] },
        { minutes: 240, alerts, sms: { reached: 0, failure: 'denied' } },
      ],
    });
    await tap('History');
    await look('Alerts per trip');
    await tap('200 alerts');
    await look('Show all 200');
  },

  'an empty History': historyOf({}, 'Each one is kept here'),
  'History with one trip': historyOf({ sampleDrives: 1 }, 'Alerts per trip'),
  'History with no alerts': historyOf(
    { stories: Array(6).fill(QUIET) },
    'Alerts per trip',
  ),
  'History with a month': historyOf({ sampleDrives: 23 }, 'Alerts per trip'),
  'History with 5,000 trips': historyOf(
    { sampleDrives: 5000 },
    'Alerts per trip',
  ),
};
