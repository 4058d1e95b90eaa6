import type { AppContext } from '@/store/appContext';
import { unlockWithPasscode, verifyPasscode } from '@/store/lock/passcodeActions';
import { getPasscodeRepository } from '@/store/lock/passcodeRepository';

import type { DataOverrides } from './builders';
import { createFakeServices, type FakeServices } from './fakes/fakeServices';
import { launchRuntime } from './launchRuntime';

export const PASSCODE = '1234';
export const WRONG_PASSCODE = '1111';

/** Launch on the result with `data`: a passcode with empty storage is deleted as a reinstall's. */
export async function createServicesWithPasscode(): Promise<FakeServices> {
  const services = createFakeServices();
  await getPasscodeRepository(services).savePasscode(PASSCODE);
  return services;
}

export async function launchLockedRuntime(data: DataOverrides = {}) {
  return launchRuntime({ services: await createServicesWithPasscode(), data });
}

export async function launchUnlockedRuntime(data: DataOverrides = {}) {
  const runtime = await launchLockedRuntime(data);
  await unlockWithPasscode(runtime.app, PASSCODE);
  return runtime;
}

export async function submitWrongPasscodes(app: AppContext, attemptCount: number): Promise<void> {
  for (let index = 0; index < attemptCount; index += 1) await verifyPasscode(app, WRONG_PASSCODE);
}

/** Moves the app to the background, advances the clock by `durationMs`, and resumes the app. */
export function resumeAfterMs({ clock, lifecycle }: FakeServices, durationMs: number): void {
  lifecycle.setStatus('background');
  clock.advanceByMs(durationMs);
  lifecycle.setStatus('active');
}
