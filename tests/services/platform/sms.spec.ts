import { isAvailableAsync, sendSMSAsync } from 'expo-sms';
import { PermissionsAndroid } from 'react-native';

import { composerSms } from '~/services/platform/sms/composerSms';
import { createUnattendedSms } from '~/services/platform/sms/unattendedSms';

import { pass } from './support/phone';

const mockRadio = {
  getSimStatesAsync: jest.fn(),
  getDefaultSubscriptionIdAsync: jest.fn(),
  sendAsync: jest.fn(),
};
jest.mock('expo', () => ({ requireNativeModule: () => mockRadio }));
jest.mock('expo-sms', () => ({
  isAvailableAsync: jest.fn(),
  sendSMSAsync: jest.fn(),
}));

const NUMBERS = ['+12025550142', '+447700900123'];
const TEXT = 'Drowsiness alert';

describe("iPhone's composer", () => {
  beforeEach(() => isAvailableAsync.mockResolvedValue(true));

  it.each([
    ['sent', { reached: 2, failure: null }],
    ['cancelled', { reached: 0, failure: 'cancelled' }],
    ['unknown', { reached: 0, failure: 'unconfirmed' }],
  ])(
    'opens once for all contacts and reports "%s"',
    async (result, expected) => {
      sendSMSAsync.mockResolvedValue({ result });
      expect(await composerSms.send(NUMBERS, TEXT)).toEqual(expected);
      expect(sendSMSAsync.mock.calls).toEqual([[NUMBERS, TEXT]]);
    },
  );

  it('reports an error when the text fails or a sheet is already open', async () => {
    sendSMSAsync.mockRejectedValue(new Error('Unsuccessful'));
    expect(await composerSms.send(NUMBERS, TEXT)).toEqual({
      reached: 0,
      failure: 'error',
    });
  });

  it('is ready only on a device that can send texts', async () => {
    expect(await composerSms.readiness()).toBe('ready');
    isAvailableAsync.mockResolvedValue(false);
    expect(await composerSms.readiness()).toBe('no_sim');
    expect(await composerSms.send(NUMBERS, TEXT)).toEqual({
      reached: 0,
      failure: 'no_sim',
    });
    expect(sendSMSAsync).not.toHaveBeenCalled();
  });
});

describe("Android's sender", () => {
  const [OK, ABSENT, PIN_REQUIRED, READY] = [-1, 1, 2, 5];
  const check = jest.spyOn(PermissionsAndroid, 'check');
  const request = jest.spyOn(PermissionsAndroid, 'request');

  function phoneWith({ sims = [READY], granted = true, defaultSim = 1 } = {}) {
    check.mockResolvedValue(granted);
    mockRadio.getSimStatesAsync.mockResolvedValue(sims);
    mockRadio.getDefaultSubscriptionIdAsync.mockResolvedValue(defaultSim);
    mockRadio.sendAsync.mockResolvedValue(OK);
    return createUnattendedSms();
  }

  it.each([
    { sims: [READY] },
    { sims: [ABSENT, READY], defaultSim: -1 },
    { sims: [READY, READY], defaultSim: 2 },
  ])('sends one text a contact on %j', async (phone) => {
    const sms = phoneWith(phone);
    expect(await sms.readiness()).toBe('ready');
    expect(await sms.send(NUMBERS, TEXT)).toEqual({
      reached: 2,
      failure: null,
    });
    expect(mockRadio.sendAsync.mock.calls).toEqual(
      NUMBERS.map((number) => [number, TEXT]),
    );
  });

  it.each([
    [{ granted: false }, 'denied'],
    [{ sims: [] }, 'no_sim'],
    [{ sims: [ABSENT], granted: false }, 'no_sim'],
    [{ sims: [PIN_REQUIRED] }, 'no_sim'],
    [{ sims: [READY, READY], defaultSim: -1 }, 'no_default_sim'],
  ])('sends nothing and raises no dialog on %j', async (phone, failure) => {
    const sms = phoneWith(phone);
    expect(await sms.readiness()).toBe(failure);
    expect(await sms.send(NUMBERS, TEXT)).toEqual({ reached: 0, failure });
    expect(mockRadio.sendAsync).not.toHaveBeenCalled();
    expect(request).not.toHaveBeenCalled();
  });

  it('takes no result code but OK for a sent text, and names the known causes', async () => {
    const codesByFailure = {};
    for (let code = 0; code <= 140; code++) {
      const sms = phoneWith();
      mockRadio.sendAsync.mockResolvedValueOnce(code);
      const { reached, failure } = await sms.send(NUMBERS, TEXT);
      expect(reached).toBe(1);
      (codesByFailure[failure] ??= []).push(code);
    }
    expect(codesByFailure).toEqual({
      no_service: [2, 4, 9, 100, 116, 135],
      no_default_sim: [32],
      no_sim: [120],
      error: expect.arrayContaining([0, 1, 3, 5]),
    });
  });

  it('still texts the second contact when the first send throws', async () => {
    const sms = phoneWith();
    mockRadio.sendAsync.mockRejectedValueOnce(new Error('SecurityException'));
    expect(await sms.send(NUMBERS, TEXT)).toEqual({
      reached: 1,
      failure: 'error',
    });
  });

  it('reports an error when the SIM cannot be read', async () => {
    const sms = phoneWith();
    mockRadio.getSimStatesAsync.mockRejectedValue(new Error('No telephony'));
    expect(await sms.send(NUMBERS, TEXT)).toEqual({
      reached: 0,
      failure: 'error',
    });
  });

  it('leaves a text unconfirmed after a minute without word, and does not resend it', async () => {
    const sms = phoneWith();
    mockRadio.sendAsync.mockReturnValueOnce(new Promise(() => undefined));
    const result = sms.send(NUMBERS, TEXT);
    await pass(60_000);
    expect(await result).toEqual({ reached: 1, failure: 'unconfirmed' });
    expect(mockRadio.sendAsync).toHaveBeenCalledTimes(2);
  });

  it.each(['granted', 'denied', 'never_ask_again'])(
    'asks for SEND_SMS and accepts "%s"',
    async (answer) => {
      request.mockResolvedValue(answer);
      await phoneWith().requestPermission();
      expect(request.mock.calls).toEqual([
        [PermissionsAndroid.PERMISSIONS.SEND_SMS],
      ]);
    },
  );
});
