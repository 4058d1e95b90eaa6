import { ExtensionStorage } from '@bacons/apple-targets';
import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

import type { WidgetSnapshot } from '@/lib/widgets/widgetSnapshot';

import { createWidgetPublisher } from '../widgetPublisher';

jest.mock('@bacons/apple-targets');
jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));

const SNAPSHOT: WidgetSnapshot = {
  version: 1,
  labels: { today: 'Today', tomorrow: 'Tomorrow', expired: 'Open' },
  days: [],
};
const SNAPSHOT_JSON =
  '{"version":1,"labels":{"today":"Today","tomorrow":"Tomorrow","expired":"Open"},"days":[]}';

beforeEach(() => jest.clearAllMocks());

describe('on iOS', () => {
  const storage = jest.mocked(ExtensionStorage.prototype);

  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

  it('writes the snapshot to the App Group as JSON', async () => {
    await createWidgetPublisher().publishSnapshot(SNAPSHOT);

    expect(ExtensionStorage).toHaveBeenCalledWith('group.com.example.jotday.widget');
    expect(storage.set).toHaveBeenCalledWith('widgetSnapshot', SNAPSHOT_JSON);
  });

  it('reloads every widget when it publishes', async () => {
    await createWidgetPublisher().publishSnapshot(SNAPSHOT);

    expect(ExtensionStorage.reloadWidget).toHaveBeenCalledWith();
  });

  it('removes the snapshot from the App Group', async () => {
    await createWidgetPublisher().clearSnapshot();

    expect(storage.remove).toHaveBeenCalledWith('widgetSnapshot');
  });

  it('reloads every widget when it clears', async () => {
    await createWidgetPublisher().clearSnapshot();

    expect(ExtensionStorage.reloadWidget).toHaveBeenCalledWith();
  });
});

describe('on Android', () => {
  const writeSnapshot = jest.fn();

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.mocked(requireNativeModule).mockReturnValue({ writeSnapshot });
  });

  it('passes the snapshot to the Glance module as JSON', async () => {
    await createWidgetPublisher().publishSnapshot(SNAPSHOT);

    expect(requireNativeModule).toHaveBeenCalledWith('GlanceWidgets');
    expect(writeSnapshot).toHaveBeenCalledWith(SNAPSHOT_JSON);
  });

  it('passes null to delete the snapshot', async () => {
    await createWidgetPublisher().clearSnapshot();

    expect(writeSnapshot).toHaveBeenCalledWith(null);
  });

  it('rejects when the write fails', async () => {
    writeSnapshot.mockRejectedValueOnce(new Error('commit failed'));

    await expect(createWidgetPublisher().publishSnapshot(SNAPSHOT)).rejects.toThrow(
      'commit failed',
    );
  });
});
