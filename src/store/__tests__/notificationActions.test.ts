import type { NotificationPermission } from '@/services/notifier';
import { buildTask } from '@test/builders';
import { createFakeServices } from '@test/fakes/fakeServices';
import { launchRuntime } from '@test/launchRuntime';

import { requestNotificationPermission } from '../notificationActions';

function launchWithPermission(permission: NotificationPermission) {
  const services = createFakeServices();
  services.notifier.setPermission(permission);
  return launchRuntime({ services, data: { tasks: [buildTask()] } });
}

describe('at launch', () => {
  it('reads the permission', async () => {
    const { getState } = await launchWithPermission('denied');
    expect(getState().notificationPermission).toBe('denied');
  });

  it('shows no prompt', async () => {
    const { services } = await launchWithPermission('undetermined');
    expect(services.notifier.promptCount).toBe(0);
  });

  it('sets the labels, so that the Android channels exist before any prompt', async () => {
    const { services } = await launchWithPermission('undetermined');
    expect(services.notifier.labels).toEqual({
      reminderChannel: 'Reminders',
      badgeChannel: 'App icon badge',
      markDoneAction: 'Mark as done',
    });
  });
});

describe('on resume', () => {
  it('reads a permission that the user revoked', async () => {
    const { services, getState, waitUntilIdle } = await launchWithPermission('granted');
    services.notifier.setPermission('denied');
    services.lifecycle.setStatus('active');
    await waitUntilIdle();
    expect(getState().notificationPermission).toBe('denied');
  });
});

describe('requestNotificationPermission', () => {
  it.each(['granted', 'denied'] as const)('returns and stores the answer %s', async (answer) => {
    const { app, services, getState } = await launchWithPermission('undetermined');
    services.notifier.setPromptResult(answer);
    expect(await requestNotificationPermission(app)).toBe(answer);
    expect(getState().notificationPermission).toBe(answer);
  });

  it.each(['granted', 'denied'] as const)('shows no prompt when already %s', async (permission) => {
    const { app, services } = await launchWithPermission(permission);
    await requestNotificationPermission(app);
    expect(services.notifier.promptCount).toBe(0);
  });

  it('makes the badge appear once granted', async () => {
    const { app, services, waitUntilIdle } = await launchWithPermission('undetermined');
    await requestNotificationPermission(app);
    await waitUntilIdle();
    expect(services.notifier.badgeCount).toBe(1);
  });
});
