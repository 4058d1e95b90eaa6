import { setLanguage } from '@/store/settingsActions';
import { moveItem } from '@/store/taskActions';
import { buildTask } from '@test/builders';
import { launchRuntime } from '@test/launchRuntime';

describe('a language change', () => {
  async function launchAndSelectGerman() {
    const task = buildTask({ title: 'Dentist', time: '22:00', reminderOffsetMin: 0 });
    const { app, services, waitUntilIdle } = await launchRuntime({
      locale: { uses24HourClock: true },
      data: { tasks: [task] },
    });
    setLanguage(app, 'de');
    await waitUntilIdle();
    return services;
  }

  it('translates a pending notification', async () => {
    const { notifier } = await launchAndSelectGerman();

    expect(notifier.pending).toMatchObject([{ title: 'Dentist', body: 'Heute um 22:00' }]);
  });

  it('translates the notification channels and action', async () => {
    const { notifier } = await launchAndSelectGerman();

    expect(notifier.labels).toEqual({
      reminderChannel: 'Erinnerungen',
      badgeChannel: 'Zahl am App-Symbol',
      markDoneAction: 'Als erledigt markieren',
    });
  });

  it('translates the widget snapshot', async () => {
    const { widgetPublisher } = await launchAndSelectGerman();

    expect(widgetPublisher.snapshot.labels.today).toBe('Heute');
    expect(widgetPublisher.snapshot.days[0].summary).toBe('1 Aufgabe offen');
  });
});

it.each(['{{x}}', '{{date}}', '$t(common.add)', '$&', '<b>R&D</b>'])(
  'keeps the title %s literal in a toast',
  async (title) => {
    const task = buildTask({ title });
    const { app, getState } = await launchRuntime({ data: { tasks: [task] } });

    moveItem(app, task, '2027-01-15');

    expect(getState().toast.message).toBe(`Moved “${title}” to Fri, Jan 15`);
  },
);
