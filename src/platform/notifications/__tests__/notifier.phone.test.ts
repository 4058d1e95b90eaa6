import type { Notification } from 'expo-notifications';
import { Platform } from 'react-native';

import type { Notifier } from '@/services/notifier';
import { createFakeClock } from '@test/fakes/fakeClock';
import {
  fireAlarm,
  pressNotification,
  resetSystem,
  system,
} from '@test/fakes/fakeExpoNotifications';

import { createNotifier } from '../notifier';

jest.mock(
  'expo-notifications',
  () => jest.requireActual('@test/fakes/fakeExpoNotifications').fakeExpoNotifications,
);

const TARGET = { date: '2027-01-11', itemKey: 'task-1' };
const LABELS = { reminderChannel: 'Rappels', badgeChannel: 'Pastille', markDoneAction: 'Terminer' };
const clock = createFakeClock('2027-01-11T08:00');
let notifier: Notifier;

beforeEach(async () => {
  resetSystem();
  notifier = createNotifier(clock);
  await notifier.setLabels(LABELS);
});

function scheduleReminder(id: string, fireAt = '2027-01-11T10:00') {
  return notifier.schedule(id, new Date(fireAt), 'Dentist', { body: 'Today', target: TARGET });
}

async function deliverReminder(id: string) {
  await scheduleReminder(id);
  fireAlarm(id);
}

/** `midnightCounts` start on 2027-01-12. */
function setBadgeCounts(todayCount: number, midnightCounts: number[]) {
  const buildBadge = (count: number) => ({ count, summary: `${count} left` });
  return notifier.setBadge(
    buildBadge(todayCount),
    midnightCounts.map((count, index) => ({
      ...buildBadge(count),
      fireAt: new Date(2027, 0, 12 + index),
    })),
  );
}

function getForegroundBehavior(identifier: string) {
  return system.handler?.handleNotification({ request: { identifier } } as Notification);
}

describe('reminders', () => {
  it('schedules a date trigger with sound and the action category', async () => {
    expect(await scheduleReminder('first')).toBe('scheduled');
    expect(system.pending.get('first')).toMatchObject({
      content: { title: 'Dentist', body: 'Today', sound: true, categoryIdentifier: 'reminder' },
      trigger: { type: 'date', date: new Date('2027-01-11T10:00'), channelId: 'reminders' },
    });
  });

  it('returns "past" and schedules nothing for a fireAt that is not in the future', async () => {
    expect(await scheduleReminder('first', '2027-01-11T08:00')).toBe('past');
    expect(system.pending.size).toBe(0);
  });

  it('cancels one pending reminder', async () => {
    await scheduleReminder('first');
    await scheduleReminder('second');
    await notifier.cancel('first');
    expect(await notifier.listPendingIds()).toEqual(['second']);
  });

  it('dismisses one delivered reminder', async () => {
    await deliverReminder('first');
    await deliverReminder('second');
    await notifier.dismiss('first');
    expect(await notifier.listDeliveredIds()).toEqual(['second']);
  });

  it('lists no badge notification as a reminder', async () => {
    await setBadgeCounts(2, [1]);
    expect(await notifier.listPendingIds()).toEqual([]);
    expect(await notifier.listDeliveredIds()).toEqual([]);
  });

  it('shows a reminder in the foreground', async () => {
    expect(await getForegroundBehavior('first')).toMatchObject({
      shouldShowBanner: true,
      shouldPlaySound: true,
    });
  });

  it('removes pending reminders, delivered reminders and the badge in cancelAll', async () => {
    await scheduleReminder('first');
    await deliverReminder('second');
    await setBadgeCounts(2, [1]);
    await notifier.cancelAll();
    expect([system.pending.size, system.delivered.size, system.iconBadgeCount]).toEqual([0, 0, 0]);
  });
});

describe('responses', () => {
  const listener = jest.fn();

  beforeEach(async () => {
    listener.mockClear();
    await deliverReminder('first');
  });

  it('registers a translated action that opens the app', () => {
    expect(system.categories.get('reminder')).toEqual([
      { identifier: 'markDone', buttonTitle: 'Terminer', options: { opensAppToForeground: true } },
    ]);
  });

  it('reports a tap', () => {
    notifier.subscribeToResponses(listener);
    pressNotification('first');
    expect(listener.mock.calls).toEqual([[{ action: 'open', target: TARGET }]]);
  });

  it('reports the action that launched the app to the first subscription only', () => {
    pressNotification('first', 'markDone');
    notifier.subscribeToResponses(listener);
    notifier.subscribeToResponses(listener);
    expect(listener.mock.calls).toEqual([[{ action: 'markDone', target: TARGET }]]);
  });

  it('dismisses the notification after its action', () => {
    notifier.subscribeToResponses(listener);
    pressNotification('first', 'markDone');
    expect(system.delivered.size).toBe(0);
  });

  it('ignores a notification with no target', () => {
    system.delivered.set('badge', { identifier: 'badge', content: {}, trigger: null });
    notifier.subscribeToResponses(listener);
    pressNotification('badge');
    expect(listener).not.toHaveBeenCalled();
  });
});

describe('permission', () => {
  it.each([
    ['granted', true, 'granted'],
    ['undetermined', true, 'undetermined'],
    // Android 13 before the first prompt.
    ['denied', true, 'undetermined'],
    ['denied', false, 'denied'],
  ])('maps status=%s with canAskAgain=%s to %s', async (status, canAskAgain, expected) => {
    system.permission = { status, canAskAgain };
    expect(await notifier.getPermission()).toBe(expected);
  });

  it('stays denied after a refused prompt that Android would show again', async () => {
    system.permission = { status: 'denied', canAskAgain: true };
    expect(await notifier.requestPermission()).toBe('denied');
    expect(await notifier.getPermission()).toBe('denied');
  });
});

if (Platform.OS === 'ios') {
  describe('on iOS', () => {
    it('sets the icon badge', async () => {
      await setBadgeCounts(3, []);
      expect(system.iconBadgeCount).toBe(3);
    });

    it('replaces the silent badge-only request of each midnight, with -1 for 0', async () => {
      await setBadgeCounts(3, [9, 9, 9, 9]);
      await setBadgeCounts(3, [2, 0, 1, 5]);
      expect([...system.pending.values()].map(({ content }) => content)).toEqual([
        { badge: 2, sound: false },
        { badge: -1, sound: false },
        { badge: 1, sound: false },
        { badge: 5, sound: false },
      ]);
    });

    it('skips a midnight that has passed', async () => {
      const badge = { count: 1, summary: '1 left' };
      await notifier.setBadge(badge, [{ ...badge, fireAt: new Date('2027-01-11T00:00') }]);
      expect(system.pending.size).toBe(0);
    });

    it('applies only the badge of a midnight request in the foreground', async () => {
      expect(await getForegroundBehavior('badge-0')).toMatchObject({
        shouldShowBanner: false,
        shouldShowList: false,
        shouldSetBadge: true,
      });
    });
  });
} else {
  describe('on Android', () => {
    it('creates a high-importance channel with no badge and a low-importance one with it', () => {
      expect(Object.fromEntries(system.channels)).toMatchObject({
        reminders: { name: 'Rappels', importance: 6, showBadge: false },
        badge: { name: 'Pastille', importance: 4, showBadge: true },
      });
    });

    it('carries the latest count on one silent notification', async () => {
      await setBadgeCounts(3, []);
      await setBadgeCounts(2, []);
      expect([...system.delivered.values()]).toMatchObject([
        { content: { title: '2 left', badge: 2, sound: false }, trigger: { channelId: 'badge' } },
      ]);
    });

    it('lists the badge notification in the foreground, silently', async () => {
      expect(await getForegroundBehavior('badge')).toMatchObject({
        shouldShowList: true,
        shouldPlaySound: false,
        priority: 'low',
      });
    });

    it("keeps delivered reminders when today's last task is finished", async () => {
      await deliverReminder('first');
      await setBadgeCounts(1, [0]);
      await setBadgeCounts(0, [0]);
      expect([...system.delivered.keys()]).toEqual(['first']);
    });

    it.each([
      [5, 'badge'],
      [0, 'reminders'],
    ])('replaces the count with %i at midnight, on channel %s', async (count, channelId) => {
      await setBadgeCounts(3, [count, 7]);
      fireAlarm('badge');
      expect([...system.delivered.values()]).toMatchObject([
        { content: { badge: count }, trigger: { date: new Date('2027-01-12T00:00'), channelId } },
      ]);
    });

    it('schedules the first midnight with tasks when the count is 0', async () => {
      await setBadgeCounts(0, [0, 4]);
      expect([...system.pending.values()]).toMatchObject([
        { content: { badge: 4 }, trigger: { date: new Date('2027-01-13T00:00') } },
      ]);
    });

    it('cancels the midnight request when every count is 0', async () => {
      await setBadgeCounts(1, [1]);
      await setBadgeCounts(0, [0]);
      expect(system.pending.size).toBe(0);
    });

    it('restores the alarms that a force stop cancelled', async () => {
      await scheduleReminder('first');
      system.alarmIds.clear();

      await createNotifier(clock).listPendingIds();
      fireAlarm('first');

      expect(system.delivered.get('first')).toMatchObject({
        content: { title: 'Dentist' },
        trigger: { date: new Date('2027-01-11T10:00') },
      });
    });
  });
}
