import { launchRuntime } from '@test/launchRuntime';
import {
  launchLockedRuntime,
  launchUnlockedRuntime,
  PASSCODE,
  submitWrongPasscodes,
  WRONG_PASSCODE,
} from '@test/passcode';

import { turnOffPasscode, unlockWithPasscode, verifyPasscode } from '../passcodeActions';

const HOUR_MS = 3_600_000;

describe('lockout', () => {
  it('does not start after four wrong passcodes', async () => {
    const { app, getState } = await launchLockedRuntime();

    await submitWrongPasscodes(app, 4);

    expect(getState().lock.lockoutRemainingSeconds).toBe(0);
  });

  it('lasts 30 s after five wrong passcodes', async () => {
    const { app, getState } = await launchLockedRuntime();

    await submitWrongPasscodes(app, 5);

    expect(getState().lock.lockoutRemainingSeconds).toBe(30);
  });

  it('does not start when the fifth entry is correct', async () => {
    const { app, services } = await launchLockedRuntime();
    await submitWrongPasscodes(app, 4);
    await unlockWithPasscode(app, PASSCODE);

    const { getState } = await launchRuntime({ services });

    expect(getState().lock.lockoutRemainingSeconds).toBe(0);
  });

  it.each([
    { elapsedMs: 29_999, expected: 'lockedOut' },
    { elapsedMs: 30_000, expected: 'accepted' },
  ])('returns $expected for the passcode after $elapsedMs ms', async ({ elapsedMs, expected }) => {
    const { app, services } = await launchLockedRuntime();
    await submitWrongPasscodes(app, 5);

    services.clock.advanceByMs(elapsedMs);

    expect(await unlockWithPasscode(app, PASSCODE)).toBe(expected);
  });

  it.each([
    { attemptCount: 4, expected: 0 },
    { attemptCount: 5, expected: 30 },
  ])(
    'lasts $expected s after an expired lockout and $attemptCount more wrong passcodes',
    async ({ attemptCount, expected }) => {
      const { app, services, getState } = await launchLockedRuntime();
      await submitWrongPasscodes(app, 5);
      services.clock.advanceByMs(30_000);

      await submitWrongPasscodes(app, attemptCount);

      expect(getState().lock.lockoutRemainingSeconds).toBe(expected);
    },
  );

  it('has 20 s remaining after five wrong passcodes and a relaunch 10 s later', async () => {
    const { app, services } = await launchLockedRuntime();
    await submitWrongPasscodes(app, 5);
    services.clock.advanceByMs(10_000);

    const { getState } = await launchRuntime({ services });

    expect(getState().lock.lockoutRemainingSeconds).toBe(20);
  });

  it('counts wrong passcodes across a relaunch', async () => {
    const firstLaunch = await launchLockedRuntime();
    await submitWrongPasscodes(firstLaunch.app, 3);
    const { app, getState } = await launchRuntime({ services: firstLaunch.services });

    await submitWrongPasscodes(app, 2);

    expect(getState().lock.lockoutRemainingSeconds).toBe(30);
  });

  it('counts an attempt that was interrupted before the comparison', async () => {
    const { app, services } = await launchLockedRuntime();
    await submitWrongPasscodes(app, 4);
    jest.spyOn(services.cryptography, 'computeSha256').mockRejectedValueOnce(new Error('Killed'));
    await verifyPasscode(app, WRONG_PASSCODE);

    const { getState } = await launchRuntime({ services });

    expect(getState().lock.lockoutRemainingSeconds).toBe(30);
  });

  it('counts each of several concurrent attempts', async () => {
    const { app } = await launchLockedRuntime();
    const passcodes = ['0001', '0002', '0003', '0004', '0005', PASSCODE];

    const results = await Promise.all(passcodes.map((passcode) => verifyPasscode(app, passcode)));

    expect(results).toEqual(['wrong', 'wrong', 'wrong', 'wrong', 'lockedOut', 'lockedOut']);
  });

  it('counts a wrong passcode entered to turn the passcode off', async () => {
    const { app, getState } = await launchUnlockedRuntime();
    await submitWrongPasscodes(app, 4);

    await turnOffPasscode(app, WRONG_PASSCODE);

    expect(getState().lock.lockoutRemainingSeconds).toBe(30);
  });

  it('has 30 s remaining after the clock is set back an hour', async () => {
    const { app, services } = await launchLockedRuntime();
    await submitWrongPasscodes(app, 5);
    services.clock.advanceByMs(-HOUR_MS);

    const { getState } = await launchRuntime({ services });

    expect(getState().lock.lockoutRemainingSeconds).toBe(30);
  });

  it('ends 30 s after the clock is set back an hour', async () => {
    const firstLaunch = await launchLockedRuntime();
    await submitWrongPasscodes(firstLaunch.app, 5);
    firstLaunch.services.clock.advanceByMs(-HOUR_MS);
    const { app, services } = await launchRuntime({ services: firstLaunch.services });

    services.clock.advanceByMs(30_000);

    expect(await unlockWithPasscode(app, PASSCODE)).toBe('accepted');
  });
});
