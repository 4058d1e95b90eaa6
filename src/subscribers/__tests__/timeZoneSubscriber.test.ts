import { addTasks } from '@/store/taskActions';
import { TODAY } from '@test/builders';
import { launchRuntime } from '@test/launchRuntime';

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

  it('does not reload while an edit cannot be stored', async () => {
    const { app, services, reloadApp, resumeInTimeZone } = await launchInSeoul();
    services.keyValueStore.failOperations('setValues');
    addTasks(app, NEW_TASKS);
    await resumeInTimeZone('Europe/London');
    expect(reloadApp).not.toHaveBeenCalled();
  });
});
