import { createFakeServices } from '@test/fakes/fakeServices';
import { launchRuntime } from '@test/launchRuntime';

import { setBadgeOn, setFont, setLanguage } from '../settingsActions';

describe('setLanguage', () => {
  it('keeps a font that covers the new language', async () => {
    const { app, getState } = await launchRuntime({ data: { settings: { fontId: 3 } } });

    setLanguage(app, 'ru');

    expect(getState().data.settings).toMatchObject({ language: 'ru', fontId: 3 });
  });

  it('replaces a font that does not cover the new language', async () => {
    const { app, getState } = await launchRuntime({ data: { settings: { fontId: 3 } } });

    setLanguage(app, 'ko');

    expect(getState().data.settings).toMatchObject({ language: 'ko', fontId: 6 });
  });

  it('checks the font against the device language when following the system', async () => {
    const { app, getState } = await launchRuntime({
      locale: { languageTags: ['th-TH'] },
      data: { settings: { language: 'en', fontId: 1 } },
    });

    setLanguage(app, 'system');

    expect(getState().data.settings).toMatchObject({ language: 'system', fontId: 4 });
  });
});

describe('setFont', () => {
  it('turns handwriting on', async () => {
    const { app, getState } = await launchRuntime({ data: { settings: { handwritingOn: false } } });

    setFont(app, 2);

    expect(getState().data.settings).toMatchObject({ fontId: 2, handwritingOn: true });
  });
});

describe('setBadgeOn', () => {
  function launchWithoutPermission() {
    const services = createFakeServices();
    services.notifier.setPermission('undetermined');
    return launchRuntime({ services });
  }

  it('requests notification permission when turning the badge on', async () => {
    const { app, services } = await launchWithoutPermission();

    await setBadgeOn(app, true);

    expect(services.notifier.promptCount).toBe(1);
  });

  it('requests nothing when turning the badge off', async () => {
    const { app, services } = await launchWithoutPermission();

    await setBadgeOn(app, false);

    expect(services.notifier.promptCount).toBe(0);
  });
});
