import { createStore } from 'zustand/vanilla';

import type { SmsResult } from '~/domain/models';
import type { Clock, SmsSender } from '~/services/types';

import { createStandInPermission } from './permission';

export type OutboxEntry = {
  at: Date;
  numbers: string[];
  text: string;
  result: SmsResult;
};

export type SmsControls = {
  delivery: SmsSender['delivery'];
  network: 'works' | 'reaches_one' | 'no_service' | 'no_sim' | 'no_default_sim';
  /** Every batch that was tried, oldest first. */
  outbox: OutboxEntry[];
  /** The open composer, which waits for Send or Cancel as an iPhone's does. */
  sheet: { numbers: string[]; text: string; close(sent: boolean): void } | null;
};

export function createStandInSms(clock: Clock) {
  const permission = createStandInPermission();
  const controls = createStore<SmsControls>(() => ({
    delivery: 'unattended',
    network: 'works',
    outbox: [],
    sheet: null,
  }));

  async function driverSends(
    numbers: string[],
    text: string,
  ): Promise<boolean> {
    const sent = await new Promise<boolean>((close) =>
      controls.setState({ sheet: { numbers, text, close } }),
    );
    controls.setState({ sheet: null });
    return sent;
  }

  function transmit(recipients: number): SmsResult {
    const { network } = controls.getState();
    const reached =
      network === 'works' ? recipients : Number(network === 'reaches_one');
    return { reached, failure: reached < recipients ? 'no_service' : null };
  }

  return {
    controls,
    permission,
    get delivery() {
      return controls.getState().delivery;
    },
    async readiness() {
      const { delivery, network } = controls.getState();
      if (delivery === 'unattended' && !(await permission.isGranted()))
        return 'denied';
      return network === 'no_sim' || network === 'no_default_sim'
        ? network
        : 'ready';
    },
    async requestPermission() {
      await permission.request();
    },
    async send(numbers: string[], text: string) {
      const cancelled =
        controls.getState().delivery === 'composer' &&
        !(await driverSends(numbers, text));
      const result: SmsResult = cancelled
        ? { reached: 0, failure: 'cancelled' }
        : transmit(numbers.length);
      controls.setState(({ outbox }) => ({
        outbox: [...outbox, { at: clock.now(), numbers, text, result }],
      }));
      return result;
    },
  } satisfies SmsSender & Record<string, unknown>;
}
