import { createStore } from 'zustand/vanilla';

import type { Services, SmsReadiness } from '~/services/types';

/** What the system lets the app do. Each field is null until it has answered. */
export type AccessState = {
  cameraGranted: boolean | null;
  locationGranted: boolean | null;
  smsReadiness: SmsReadiness | null;
  /** Never prompts. It also runs at launch and on each return to the app. */
  refresh(): Promise<void>;
  requestCamera(): Promise<boolean>;
  requestLocation(): Promise<boolean>;
  requestSms(): Promise<SmsReadiness>;
};

// A question that the system fails to answer must not pass for a yes.
const refused = () => false;
const denied = (): SmsReadiness => 'denied';

export function createAccessStore({ camera, locator, sms }: Services) {
  return createStore<AccessState>((set) => {
    async function keep<
      Field extends keyof AccessState,
      Value extends AccessState[Field],
    >(field: Field, answer: Promise<Value>) {
      const value = await answer;
      set({ [field]: value });
      return value;
    }

    return {
      cameraGranted: null,
      locationGranted: null,
      smsReadiness: null,
      async refresh() {
        await Promise.all([
          keep('cameraGranted', camera.permission.isGranted().catch(refused)),
          keep(
            'locationGranted',
            locator.permission.isGranted().catch(refused),
          ),
          keep('smsReadiness', sms.readiness().catch(denied)),
        ]);
      },
      requestCamera: () =>
        keep('cameraGranted', camera.permission.request().catch(refused)),
      requestLocation: () =>
        keep('locationGranted', locator.permission.request().catch(refused)),
      requestSms: () =>
        keep(
          'smsReadiness',
          sms
            .requestPermission()
            .then(() => sms.readiness())
            .catch(denied),
        ),
    };
  });
}
