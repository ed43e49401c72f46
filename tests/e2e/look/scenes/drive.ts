import { CLOSED, OPEN, UNSEEN } from '../scriptedPhone';
import { TWO_CONTACTS } from './contacts';

async function reachSecondAlert(open, sms, contacts = TWO_CONTACTS) {
  const phone = await open({ settings: { smsEnabled: true }, contacts });
  await phone.adjust((services, sms) => {
    services.sms.controls.setState(sms);
    return services.sms.requestPermission();
  }, sms);
  await phone.tap('Start drive');
  await phone.see(CLOSED, 2.5);
  await phone.tap("I'm awake");
  await phone.see(CLOSED, 2.5);
  await phone.see(OPEN, 1);
  return phone;
}

export const drive = {
  async 'aiming the phone'({ open, glance }) {
    const { tap, see } = await open({ settings: { sensitivity: 'auto' } });
    await tap('Start drive');
    await glance('Starting…');
    for (const [reason, advice] of [
      ['too_small', 'Too far away'],
      ['out_of_frame', 'Face at the edge'],
      ['turned_away', "Can't see your eyes"],
      ['too_dark', 'Too dark'],
    ]) {
      await see({ ...UNSEEN, reason }, 2);
      await glance(advice);
    }
  },

  async 'a long drive and its cues'({ open, glance }) {
    const { tap, see } = await open();
    await tap('Start drive');
    await see(OPEN, 3737);
    await glance('1:02:17');
    await tap('Dim', 'switch');
    await glance('Watching');
    await tap('Dim', 'switch');
    for (let blink = 0; blink < 3; blink++) {
      await see(CLOSED, 1);
      await see(OPEN, 2);
    }
    await see(CLOSED, 1);
    await glance('Your blinks are slowing.');
    await see(UNSEEN, 2);
    await glance('Head up');
    await tap('Silence the chime');
    await see(UNSEEN, 4);
    await glance('Face not found');
    await see(null, 11);
    await glance('The camera stopped.');
  },

  async 'an alert'({ open, glance }) {
    const { tap, see } = await open();
    await tap('Start drive');
    await see(CLOSED, 2.5);
    await glance('Wake up');
  },

  async 'a text that is sent'({ open, glance }) {
    const { tap } = await reachSecondAlert(open, { network: 'works' });
    await glance('Message sent to 2 contacts');
    await tap("I'm awake");
    await glance('Message sent to 2 contacts');
  },

  async 'a text that waits for a tap'({ open, glance }) {
    await reachSecondAlert(open, { delivery: 'composer' });
    await glance('Message ready for 2 contacts');
  },

  async 'a text with no one to go to'({ open, glance }) {
    await reachSecondAlert(open, {}, []);
    await glance('Message skipped');
  },

  async 'a text that fails, with more trouble after it'({ open, glance }) {
    const { tap, see, adjust } = await reachSecondAlert(open, {
      network: 'no_default_sim',
    });
    await glance('Message not sent');
    await adjust(({ store }) => {
      store.set = () => {
        throw new Error('The storage is full.');
      };
    });
    await tap("I'm awake");
    await see({ ...UNSEEN, faceFound: true }, 4);
    await glance("Couldn't save");
  },
};
