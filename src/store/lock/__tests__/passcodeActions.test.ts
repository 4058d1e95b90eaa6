import { createFakeServices } from '@test/fakes/fakeServices';
import { launchRuntime } from '@test/launchRuntime';
import {
  createServicesWithPasscode,
  launchLockedRuntime,
  launchUnlockedRuntime,
  PASSCODE,
  WRONG_PASSCODE,
} from '@test/passcode';

import {
  loadPasscode,
  setPasscode,
  turnOffPasscode,
  unlockWithPasscode,
  verifyPasscode,
} from '../passcodeActions';

describe('loadPasscode', () => {
  it('unlocks when no passcode is stored', async () => {
    const { getState } = await launchRuntime();

    expect(getState().lock).toMatchObject({ passcodeStatus: 'off', isLocked: false });
  });

  it('stays locked when a passcode is stored', async () => {
    const { getState } = await launchLockedRuntime();

    expect(getState().lock).toMatchObject({ passcodeStatus: 'on', isLocked: true });
  });

  it('keeps a passcode that was set before any data was entered', async () => {
    const { app, services } = await launchRuntime();
    await setPasscode(app, PASSCODE);

    const { getState } = await launchRuntime({ services });

    expect(getState().lock.isLocked).toBe(true);
  });

  it('shows no lock after a reinstall that left the Keychain entry', async () => {
    const { getState } = await launchRuntime({ services: await createServicesWithPasscode() });

    expect(getState().lock).toMatchObject({ passcodeStatus: 'off', isLocked: false });
  });

  it('shows no lock on the second launch after a reinstall', async () => {
    const { services } = await launchRuntime({ services: await createServicesWithPasscode() });

    const { getState } = await launchRuntime({ services });

    expect(getState().lock.isLocked).toBe(false);
  });

  it('does not treat an unreadable key-value store as a reinstall', async () => {
    const services = await createServicesWithPasscode();
    jest.spyOn(services.keyValueStore, 'listKeys').mockRejectedValueOnce(new Error('Read failed'));

    const { getState } = await launchRuntime({ services });

    expect(getState().lock).toMatchObject({ passcodeStatus: 'on', isLocked: true });
  });

  it('stays locked when secure storage rejects the read', async () => {
    const services = createFakeServices();
    services.secureStorage.setFailingOperations(['getValue']);

    const { getState } = await launchRuntime({ services, data: {} });

    expect(getState().lock).toMatchObject({ passcodeStatus: 'unreadable', isLocked: true });
  });

  it.each(['', '{', 'null', '{"salt":"a"}'])('stays locked when the record is %j', async (json) => {
    const services = createFakeServices();
    services.secureStorage.values.set('passcode', json);

    const { getState } = await launchRuntime({ services, data: {} });

    expect(getState().lock).toMatchObject({ passcodeStatus: 'unreadable', isLocked: true });
  });

  it('asks for the passcode once a retry can read it', async () => {
    const services = await createServicesWithPasscode();
    services.secureStorage.setFailingOperations(['getValue']);
    const { app, getState } = await launchRuntime({ services, data: {} });
    services.secureStorage.setFailingOperations([]);

    await loadPasscode(app);

    expect(getState().lock).toMatchObject({ passcodeStatus: 'on', isLocked: true });
  });
});

describe('unlockWithPasscode', () => {
  it('unlocks for the correct passcode', async () => {
    const { app, getState } = await launchLockedRuntime();

    expect(await unlockWithPasscode(app, PASSCODE)).toBe('accepted');
    expect(getState().lock.isLocked).toBe(false);
  });

  it('stays locked for a wrong passcode', async () => {
    const { app, getState } = await launchLockedRuntime();

    expect(await unlockWithPasscode(app, WRONG_PASSCODE)).toBe('wrong');
    expect(getState().lock.isLocked).toBe(true);
  });

  it('refuses the correct passcode when the attempt cannot be recorded', async () => {
    const { app, services, getState } = await launchLockedRuntime();
    services.secureStorage.setFailingOperations(['setValue']);

    expect(await unlockWithPasscode(app, PASSCODE)).toBe('failed');
    expect(getState().lock.isLocked).toBe(true);
  });
});

describe('setPasscode', () => {
  it('turns the passcode on without locking', async () => {
    const { app, getState } = await launchRuntime();

    await setPasscode(app, PASSCODE);

    expect(getState().lock).toMatchObject({ passcodeStatus: 'on', isLocked: false });
  });

  it('stores the salt and the SHA-256 hash, not the digits', async () => {
    const { app, services } = await launchRuntime();
    jest.spyOn(services.cryptography, 'createUuid').mockReturnValueOnce('a-b-c-d-e');

    await setPasscode(app, '1234');

    expect(JSON.parse(services.secureStorage.values.get('passcode') ?? '')).toEqual({
      salt: 'a-b-c-d-e',
      hash: '38a428de4309af23257a22944e97016b8a0901a970a00a323ffd5101dc690b0f',
      attempts: { failedAttemptCount: 0, lockoutDeadlineMs: null },
    });
  });

  it('uses a new salt each time', async () => {
    const { app, services } = await launchUnlockedRuntime();
    const firstRecord = services.secureStorage.values.get('passcode');

    await setPasscode(app, PASSCODE);

    expect(services.secureStorage.values.get('passcode')).not.toBe(firstRecord);
  });

  it('writes nothing to the key-value store', async () => {
    const { app, services, waitUntilIdle } = await launchRuntime();
    const setValues = jest.spyOn(services.keyValueStore, 'setValues');

    await setPasscode(app, PASSCODE);
    await waitUntilIdle();

    expect(setValues).not.toHaveBeenCalled();
  });

  it('replaces the previous passcode', async () => {
    const { app } = await launchUnlockedRuntime();

    await setPasscode(app, '0007');

    expect(await verifyPasscode(app, PASSCODE)).toBe('wrong');
    expect(await verifyPasscode(app, '0007')).toBe('accepted');
  });

  it('leaves the passcode off when the write fails', async () => {
    const { app, services, getState } = await launchRuntime();
    services.secureStorage.setFailingOperations(['setValue']);

    expect(await setPasscode(app, PASSCODE)).toBe('failed');
    expect(getState().lock.passcodeStatus).toBe('off');
  });
});

describe('turnOffPasscode', () => {
  it('removes the lock from the next launch', async () => {
    const { app, services } = await launchUnlockedRuntime();
    await turnOffPasscode(app, PASSCODE);

    const { getState } = await launchRuntime({ services });

    expect(getState().lock).toMatchObject({ passcodeStatus: 'off', isLocked: false });
  });

  it('keeps the passcode when the current one is wrong', async () => {
    const { app, getState } = await launchUnlockedRuntime();

    expect(await turnOffPasscode(app, WRONG_PASSCODE)).toBe('wrong');
    expect(getState().lock.passcodeStatus).toBe('on');
  });

  it('keeps the passcode when the removal fails', async () => {
    const { app, services, getState } = await launchUnlockedRuntime();
    services.secureStorage.setFailingOperations(['removeValue']);

    expect(await turnOffPasscode(app, PASSCODE)).toBe('failed');
    expect(getState().lock.passcodeStatus).toBe('on');
  });

  it('resets biometricsOn and showTitlesWhenLocked', async () => {
    const { app, getState } = await launchUnlockedRuntime({
      settings: { biometricsOn: true, showTitlesWhenLocked: true },
    });

    await turnOffPasscode(app, PASSCODE);

    expect(getState().data.settings).toMatchObject({
      biometricsOn: false,
      showTitlesWhenLocked: false,
    });
  });
});
