import { setPasscode, turnOffPasscode } from '@/store/lock/passcodeActions';
import { launchRuntime } from '@test/launchRuntime';
import {
  createServicesWithPasscode,
  launchLockedRuntime,
  launchUnlockedRuntime,
  PASSCODE,
  resumeAfterMs,
  submitWrongPasscodes,
} from '@test/passcode';

describe('resume', () => {
  it.each([
    { durationMs: 0, isLocked: false },
    { durationMs: 60_000, isLocked: false },
    { durationMs: 60_001, isLocked: true },
  ])('sets isLocked to $isLocked after $durationMs ms', async ({ durationMs, isLocked }) => {
    const { services, getState } = await launchUnlockedRuntime();

    resumeAfterMs(services, durationMs);

    expect(getState().lock.isLocked).toBe(isLocked);
  });

  it('locks when the clock was set backwards', async () => {
    const { services, getState } = await launchUnlockedRuntime();

    resumeAfterMs(services, -1);

    expect(getState().lock.isLocked).toBe(true);
  });

  it('does not lock without a passcode', async () => {
    const { services, getState } = await launchRuntime();

    resumeAfterMs(services, 61_000);

    expect(getState().lock.isLocked).toBe(false);
  });

  it('does not add up separate periods in the background', async () => {
    const { services, getState } = await launchUnlockedRuntime();

    resumeAfterMs(services, 40_000);
    resumeAfterMs(services, 40_000);

    expect(getState().lock.isLocked).toBe(false);
  });

  it('does not restart the timeout when the app only becomes inactive', async () => {
    const { services, getState } = await launchUnlockedRuntime();
    services.lifecycle.setStatus('background');
    services.clock.advanceByMs(40_000);
    services.lifecycle.setStatus('inactive');

    resumeAfterMs(services, 40_000);

    expect(getState().lock.isLocked).toBe(true);
  });

  it('locks before the store reports the app as active', async () => {
    const { app, services } = await launchUnlockedRuntime();
    let wasActiveAndUnlocked = false;
    app.store.subscribe(({ lifecycleStatus, lock }) => {
      if (lifecycleStatus === 'active' && !lock.isLocked) wasActiveAndUnlocked = true;
    });

    resumeAfterMs(services, 61_000);

    expect(wasActiveAndUnlocked).toBe(false);
  });

  it('retries an unreadable passcode', async () => {
    const services = await createServicesWithPasscode();
    services.secureStorage.setFailingOperations(['getValue']);
    const { getState, waitUntilIdle } = await launchRuntime({ services, data: {} });
    services.secureStorage.setFailingOperations([]);

    resumeAfterMs(services, 1000);
    await waitUntilIdle();

    expect(getState().lock.passcodeStatus).toBe('on');
  });
});

describe('background refresh', () => {
  it('retries an unreadable passcode', async () => {
    const services = await createServicesWithPasscode();
    services.secureStorage.setFailingOperations(['getValue']);
    const { getState, refreshOutputs } = await launchRuntime({ services, data: {} });
    services.secureStorage.setFailingOperations([]);
    await refreshOutputs();
    expect(getState().lock.passcodeStatus).toBe('on');
  });
});

describe('lockout countdown', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it.each([
    { elapsedMs: 1000, expected: 29 },
    { elapsedMs: 30_000, expected: 0 },
  ])('reads $expected s after $elapsedMs ms', async ({ elapsedMs, expected }) => {
    const { app, services, getState } = await launchLockedRuntime();
    await submitWrongPasscodes(app, 5);

    services.clock.advanceByMs(elapsedMs);
    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(getState().lock.lockoutRemainingSeconds).toBe(expected);
  });

  it('includes time spent in the background', async () => {
    const { app, services, getState, waitUntilIdle } = await launchLockedRuntime();
    await submitWrongPasscodes(app, 5);

    resumeAfterMs(services, 25_000);
    await waitUntilIdle();

    expect(getState().lock.lockoutRemainingSeconds).toBe(5);
  });
});

describe('app switcher preview', () => {
  it('is hidden at launch when a passcode is set', async () => {
    const { services } = await launchLockedRuntime();

    expect(services.appSwitcherPrivacy.setPreviewHidden).toHaveBeenLastCalledWith(true);
  });

  it('is hidden when the passcode is turned on', async () => {
    const { app, services } = await launchRuntime();

    await setPasscode(app, PASSCODE);

    expect(services.appSwitcherPrivacy.setPreviewHidden).toHaveBeenLastCalledWith(true);
  });

  it('is shown when the passcode is turned off', async () => {
    const { app, services } = await launchUnlockedRuntime();

    await turnOffPasscode(app, PASSCODE);

    expect(services.appSwitcherPrivacy.setPreviewHidden).toHaveBeenLastCalledWith(false);
  });
});
