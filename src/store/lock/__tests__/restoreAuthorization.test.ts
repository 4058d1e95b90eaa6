import { launchRuntime } from '@test/launchRuntime';
import { launchLockedRuntime } from '@test/passcode';

import { eraseAllData, eraseForForgottenPasscode } from '../eraseActions';
import { authorizeCloudRestore } from '../restoreAuthorization';

async function eraseWithoutScreenLock() {
  const runtime = await launchLockedRuntime();
  runtime.services.authenticator.setHasScreenLock(false);
  await eraseForForgottenPasscode(runtime.app);
  return runtime;
}

describe('authorizeCloudRestore', () => {
  it('needs no screen lock after an erase from Settings', async () => {
    const { app, services } = await launchRuntime();
    services.authenticator.setHasScreenLock(false);
    await eraseAllData(app);

    expect(await authorizeCloudRestore(app)).toBe('authorized');
  });

  it('needs no second authentication after an authenticated erase', async () => {
    const { app, services } = await launchLockedRuntime();
    await eraseForForgottenPasscode(app);
    services.authenticator.setPromptAccepted(false);

    expect(await authorizeCloudRestore(app)).toBe('authorized');
  });

  it('requires authentication when secure storage is unreadable', async () => {
    const { app, services } = await launchRuntime();
    services.secureStorage.setFailingOperations(['getValue']);
    services.authenticator.setPromptAccepted(false);

    expect(await authorizeCloudRestore(app)).toBe('cancelled');
  });
});

describe('authorizeCloudRestore after "Forgot passcode?" with no screen lock', () => {
  it('requires a screen lock', async () => {
    const { app } = await eraseWithoutScreenLock();

    expect(await authorizeCloudRestore(app)).toBe('screenLockRequired');
  });

  it('requires a screen lock after a relaunch', async () => {
    const { services } = await eraseWithoutScreenLock();
    const { app } = await launchRuntime({ services });

    expect(await authorizeCloudRestore(app)).toBe('screenLockRequired');
  });

  it('requires a screen lock after a second erase', async () => {
    const { app } = await eraseWithoutScreenLock();
    await eraseAllData(app);

    expect(await authorizeCloudRestore(app)).toBe('screenLockRequired');
  });

  it.each([
    { isAccepted: true, expected: 'authorized' },
    { isAccepted: false, expected: 'cancelled' },
  ])('returns $expected when the prompt returns $isAccepted', async ({ isAccepted, expected }) => {
    const { app, services } = await eraseWithoutScreenLock();
    services.authenticator.setHasScreenLock(true);
    services.authenticator.setPromptAccepted(isAccepted);

    expect(await authorizeCloudRestore(app)).toBe(expected);
  });

  it('prompts only until authentication has succeeded once', async () => {
    const { app, services } = await eraseWithoutScreenLock();
    services.authenticator.setHasScreenLock(true);

    await authorizeCloudRestore(app);
    await authorizeCloudRestore(app);

    expect(services.authenticator.authenticateDeviceOwner).toHaveBeenCalledTimes(1);
  });
});
