import { unlockWithPasscode } from '@/store/lock/passcodeActions';
import { addTasks } from '@/store/taskActions';
import { TODAY } from '@test/builders';
import { launchRuntime, type LaunchedRuntime } from '@test/launchRuntime';
import { launchLockedRuntime, PASSCODE } from '@test/passcode';

const NEW_TASKS = { titles: ['Milk'], date: TODAY, categoryId: null };

async function launchInSeoul() {
  const runtime = await launchRuntime({ locale: { timeZone: 'Asia/Seoul' } });
  const { device, lifecycle } = runtime.services;
  return {
    ...runtime,
    reloadApp: lifecycle.reloadApp,
    resumeInTimeZone(timeZone: string) {
      device.setLocale({ timeZone });
      lifecycle.setStatus('active');
      return runtime.waitUntilIdle();
    },
  };
}

describe('time-zone subscriber', () => {
  it('reloads on a resume in another zone', async () => {
    const { reloadApp, resumeInTimeZone } = await launchInSeoul();
    await resumeInTimeZone('Europe/London');
    expect(reloadApp).toHaveBeenCalledTimes(1);
  });

  it('does not reload on a resume in the same zone', async () => {
    const { reloadApp, resumeInTimeZone } = await launchInSeoul();
    await resumeInTimeZone('Asia/Seoul');
    expect(reloadApp).not.toHaveBeenCalled();
  });

  it('reloads only after the last editor closes', async () => {
    const { app, reloadApp, resumeInTimeZone, waitUntilIdle } = await launchInSeoul();
    app.store.setState({ openEditorCount: 1 });
    await resumeInTimeZone('Europe/London');
    expect(reloadApp).not.toHaveBeenCalled();

    app.store.setState({ openEditorCount: 0 });
    await waitUntilIdle();
    expect(reloadApp).toHaveBeenCalledTimes(1);
  });

  it('stores the latest edit before it reloads', async () => {
    const { app, services, reloadApp, resumeInTimeZone } = await launchInSeoul();
    let storedText = '';
    reloadApp.mockImplementation(async () => {
      storedText = [...services.keyValueStore.values.values()].join();
    });

    addTasks(app, NEW_TASKS);
    await resumeInTimeZone('Europe/London');

    expect(storedText).toContain('Milk');
  });

  it('stores an edit made during its own save before it reloads', async () => {
    const { app, services, reloadApp, resumeInTimeZone } = await launchInSeoul();
    const { values, removeValues } = services.keyValueStore;
    const storedTexts: string[] = [];
    reloadApp.mockImplementation(async () => void storedTexts.push([...values.values()].join()));
    // Each commit ends with a removal, so the first three commits each leave an unsaved task.
    const titles = ['Eggs', 'Bread', 'Tea'];
    jest.spyOn(services.keyValueStore, 'removeValues').mockImplementation((keys) => {
      addTasks(app, { ...NEW_TASKS, titles: titles.splice(0, 1) });
      return removeValues(keys);
    });

    addTasks(app, NEW_TASKS);
    await resumeInTimeZone('Europe/London');

    expect(storedTexts[0]).toContain('Tea');
  });

  it('does not reload while an edit cannot be stored', async () => {
    const { app, services, reloadApp, resumeInTimeZone } = await launchInSeoul();
    services.keyValueStore.failOperations('setValues');
    addTasks(app, NEW_TASKS);
    await resumeInTimeZone('Europe/London');
    expect(reloadApp).not.toHaveBeenCalled();
  });
});

describe('a reminder tap that resumes the app in another zone', () => {
  const tap = { action: 'open', target: { date: '2027-01-18', itemKey: 'task' } } as const;

  /** Resolves with the runtime that the reload starts. */
  async function resumeInLondon({ services, waitUntilIdle }: LaunchedRuntime, tapTiming: string) {
    const { device, lifecycle, notifier } = services;
    lifecycle.setStatus('background');
    device.setLocale({ timeZone: 'Europe/London' });
    if (tapTiming === 'before') notifier.emitResponse(tap);
    lifecycle.setStatus('active');
    if (tapTiming === 'after') notifier.emitResponse(tap);
    await waitUntilIdle();
    return launchRuntime({ services });
  }

  it.each(['before', 'after'])('opens its day when it arrives %s the resume', async (tapTiming) => {
    const { getState } = await resumeInLondon(await launchRuntime(), tapTiming);
    expect(getState().selectedDate).toBe('2027-01-18');
  });

  it('opens its day after the unlock', async () => {
    const { app, getState } = await resumeInLondon(await launchLockedRuntime(), 'before');
    await unlockWithPasscode(app, PASSCODE);
    expect(getState().selectedDate).toBe('2027-01-18');
  });

  it('has no effect on a later launch', async () => {
    const { services } = await resumeInLondon(await launchRuntime(), 'before');
    const { getState } = await launchRuntime({ services });
    expect(getState().selectedDate).toBe('2027-01-11');
  });

  it('is not repeated when it happened before the app went to the background', async () => {
    const runtime = await launchRuntime();
    runtime.services.notifier.emitResponse(tap);
    const { getState } = await resumeInLondon(runtime, 'never');
    expect(getState().selectedDate).toBe('2027-01-11');
  });
});
