import { launchLockedRuntime, launchUnlockedRuntime, submitWrongPasscodes } from '@test/passcode';

import { setBiometricsOn, unlockWithBiometrics } from '../biometricActions';

async function launchWithBiometrics({ biometricsOn = true } = {}) {
  const runtime = await launchLockedRuntime({ settings: { biometricsOn } });
  runtime.services.authenticator.setBiometricType('face');
  return runtime;
}

describe('unlockWithBiometrics', () => {
  it('unlocks when the prompt succeeds', async () => {
    const { app, getState } = await launchWithBiometrics();

    await unlockWithBiometrics(app);

    expect(getState().lock.isLocked).toBe(false);
  });

  it('stays locked when the prompt fails', async () => {
    const { app, services, getState } = await launchWithBiometrics();
    services.authenticator.setPromptAccepted(false);

    await unlockWithBiometrics(app);

    expect(getState().lock.isLocked).toBe(true);
  });

  it('stays locked when biometricsOn is false', async () => {
    const { app, getState } = await launchWithBiometrics({ biometricsOn: false });

    await unlockWithBiometrics(app);

    expect(getState().lock.isLocked).toBe(true);
  });

  it('stays locked during a lockout', async () => {
    const { app, getState } = await launchWithBiometrics();
    await submitWrongPasscodes(app, 5);

    await unlockWithBiometrics(app);

    expect(getState().lock.isLocked).toBe(true);
  });

  it('resets the count of wrong passcodes', async () => {
    const { app, getState } = await launchWithBiometrics();
    await submitWrongPasscodes(app, 4);

    await unlockWithBiometrics(app);
    await submitWrongPasscodes(app, 1);

    expect(getState().lock.lockoutRemainingSeconds).toBe(0);
  });
});

describe('setBiometricsOn', () => {
  it.each([true, false])('stores %s when the prompt resolves with it', async (isAccepted) => {
    const { app, services, getState } = await launchUnlockedRuntime();
    services.authenticator.setBiometricType('face');
    services.authenticator.setPromptAccepted(isAccepted);

    await setBiometricsOn(app, true);

    expect(getState().data.settings.biometricsOn).toBe(isAccepted);
  });

  it('turns off without a prompt', async () => {
    const { app, services, getState } = await launchUnlockedRuntime({
      settings: { biometricsOn: true },
    });

    await setBiometricsOn(app, false);

    expect(getState().data.settings.biometricsOn).toBe(false);
    expect(services.authenticator.authenticateWithBiometrics).not.toHaveBeenCalled();
  });
});
