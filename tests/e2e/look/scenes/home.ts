import { TWO_CONTACTS } from './contacts';

export const home = {
  async 'first run with the camera refused'({ open, look }) {
    const { tap } = await open({
      settings: { onboardingDone: false },
      prepare: ({ camera }) =>
        camera.permission.controls.setState({ status: 'denied' }),
    });
    await look('An alarm is not rest');
    await tap('Allow camera');
    await look('The camera is blocked');
    await tap('Back to Home');
    await look('A drive needs the camera.');
  },

  async 'Auto while it learns'({ open, look }) {
    const { tap } = await open({
      settings: { sensitivity: 'auto' },
      sampleDrives: 2,
    });
    await look('Auto · learning 2/5');
    await tap('Auto · learning 2/5');
    await look('2 of 5 drives');
  },

  async 'Auto once it has learned'({ open, look }) {
    const { tap } = await open({
      settings: { sensitivity: 'auto', smsEnabled: true },
      contacts: TWO_CONTACTS,
      sampleDrives: 23,
      prepare: ({ sms }) => sms.requestPermission(),
    });
    await look('SMS on');
    await tap(/^Auto ·/);
    await look('Your blinks');
    await tap('Reset Auto learning');
    await look('Reset Auto learning?');
  },

  async 'Auto at a limit, while it is not in use'({ open, look }) {
    const { tap } = await open({
      baseline: { completedTrips: 5, blinkP90Sec: 0.18, offsetSec: -0.2 },
    });
    await tap('Settings');
    await tap('How Auto decides');
    await look('Held at the 0.8 s limit');
  },

  async 'a crash'({ open, look, faults }) {
    await open({
      prepare: ({ device }) => delete device.uses24HourClock,
    });
    await look('Nightjar is not watching');
    // React logs the error that the boundary caught.
    faults.length = 0;
  },

  async 'Home with everything wrong'({ open, look }) {
    await open({
      settings: { smsEnabled: true },
      contacts: TWO_CONTACTS,
      stories: [{ minutes: 40, trip: { state: 'active', endedAt: null } }],
      raw: { baseline: '{' },
    });
    await look('Your last drive was interrupted');
  },
};
